import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card, type CardProps } from '@/components/ui/card';
import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII } from '@/config/theme';
import { useHaptics } from '@/hooks/use-haptics';
import { useTheme } from '@/hooks/use-theme';

const ACTION_NAME = 'swipeAction';

interface SwipeCardProps extends CardProps {
  /** Revealed by a swipe to the left, and offered as a TalkBack action. */
  action: { label: string; icon: IconGlyph; isDestructive?: boolean; onPress(): void };
  /** A control drawn over the card, outside the card's own target. */
  overlay?: ReactNode;
}

/** In a recycling list, set `key` to the item's ID, or an open action moves to another item. */
export function SwipeCard({ action, overlay, ...props }: SwipeCardProps) {
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function runAction() {
    playHaptic('confirmation');
    swipeableRef.current?.close();
    action.onPress();
  }

  function renderAction() {
    return (
      <View aria-hidden={!isOpen} style={styles.actionContainer}>
        <Touchable
          focusable={isOpen}
          onPress={runAction}
          style={[
            styles.action,
            { backgroundColor: action.isDestructive ? colors.danger : colors.primary },
          ]}
        >
          <Icon icon={action.icon} color="onPrimary" size={24} />
          <Text variant="smallBold" color="onPrimary" maxFontSizeMultiplier={1.5}>
            {action.label}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={40}
      containerStyle={styles.container}
      renderRightActions={renderAction}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <Card
        {...props}
        accessibilityActions={[{ name: ACTION_NAME, label: action.label }]}
        onAccessibilityAction={(event) => {
          if (event.nativeEvent.actionName === ACTION_NAME) runAction();
        }}
      />
      {overlay}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actionContainer: { paddingLeft: 8 },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    minWidth: 104,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
  },
});
