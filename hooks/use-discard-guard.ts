import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Blocks any navigation that removes the current route while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isBypassedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    leaveWithoutConfirmation() {
      // A repeated call would also remove the previous route.
      if (isBypassedRef.current) return;
      isBypassedRef.current = true;
      navigation.goBack();
    },
  };
}
