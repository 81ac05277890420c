import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { usePhoneState, useSimulator } from '../simulator-context';

function subscribeToSeconds(listener: () => void): () => void {
  const intervalId = setInterval(listener, millisecondsInSecond);
  return () => clearInterval(intervalId);
}

/** Returns the simulated time of day in the phone's locale. */
export function useClockText(): string {
  const { clock } = useSimulator();
  const locale = usePhoneState((state) => state.locale);
  const getText = useCallback(
    () =>
      new Date(clock.getTime()).toLocaleTimeString(locale.languageTags, {
        timeStyle: 'short',
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
      }),
    [clock, locale],
  );
  return useSyncExternalStore(subscribeToSeconds, getText);
}
