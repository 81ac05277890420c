import { type PropsWithChildren, useMemo } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LocaleProvider } from './locale-provider';
import { type Runtime, RuntimeContext } from './runtime-context';

/** The two React roots share a JavaScript runtime but no context, so each mounts these. */
export function RootProviders({ services, device, children }: PropsWithChildren<Runtime>) {
  const runtime = useMemo(() => ({ services, device }), [services, device]);
  return (
    <RuntimeContext value={runtime}>
      <LocaleProvider>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </LocaleProvider>
    </RuntimeContext>
  );
}
