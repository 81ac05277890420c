import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onIncrease` when `value` grows. On a hidden screen, the call waits for the next focus. */
export function useOnIncrease(value: number, onIncrease: () => void): void {
  const isFocused = useIsFocused();
  const previousValueRef = useRef(value);
  const handleIncrease = useEffectEvent(onIncrease);
  useEffect(() => {
    if (!isFocused) return;
    if (value > previousValueRef.current) handleIncrease();
    previousValueRef.current = value;
  }, [isFocused, value]);
}
