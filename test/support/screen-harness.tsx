import { act, cleanup, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { useStore } from 'zustand';

import { AlarmRoot } from '@/app/alarm-root';
import { MainRoot } from '@/app/main-root';
import { HOLD_DURATION_MS } from '@/config/limits';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createFakePhone, type FakePhone } from '@/dev/fakes/fake-phone';
import type { PhoneConditionChanges } from '@/dev/fakes/phone-state';
import { createAppProcess } from '@/dev/runtime/app-process';
import type { Services } from '@/types/services';
import type { SourceValues } from '@/types/source';

import { PLANT_SOURCE, SOURCE_NUMBER } from './plant-source';
import { createSqlJsDriver } from './sql-js-driver';

/** 03:12 local time. */
export const START_TIME = new Date(2027, 0, 11, 3, 12).getTime();
export { SOURCE_NUMBER };

/** Covers the frames in which a list lays out and a sheet mounts. */
const SETTLE_FRAME_COUNT = 3;
const FRAME_DURATION_MS = 17;
/** Longer than any toast or animation. */
const MAX_UI_TIMER_MS = 10_000;

interface ScreenHarnessOptions {
  conditions?: PhoneConditionChanges;
  isFirstRun?: boolean;
}

function PhoneWindows({ phone, services }: { phone: FakePhone; services: Services }) {
  const isLocked = useStore(phone.store, (state) => state.isLocked);
  const isAlarmScreenVisible = useStore(phone.store, (state) => state.isAlarmScreenVisible);
  return (
    <>
      <View aria-hidden={isLocked || isAlarmScreenVisible}>
        <MainRoot services={services} device={phone.device} />
      </View>
      {isAlarmScreenVisible && <AlarmRoot services={services} device={phone.device} />}
    </>
  );
}

const openDrivers: { close(): void }[] = [];

beforeEach(() => {
  // The fake clock settles promises with the real `setImmediate`.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'], now: START_TIME });
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  for (const driver of openDrivers.splice(0)) driver.close();
});

/**
 * Renders both roots on the real services, SQLite and a fake phone. `screen` queries find only
 * the window on top. Each helper resolves after the app has finished reacting.
 */
export async function renderApp({
  conditions = {},
  isFirstRun = false,
}: ScreenHarnessOptions = {}) {
  const clock = createFakeClock(START_TIME);
  const phone = createFakePhone({ clock });
  const driver = await createSqlJsDriver();
  openDrivers.push(driver);

  const appProcess = createAppProcess(phone, driver);
  if (!isFirstRun) {
    await appProcess.getServices().start();
    await appProcess.getServices().settings.completeOnboarding();
    await clock.advance(0);
    appProcess.killApp();
  }
  phone.setConditions(conditions);
  const services = appProcess.getServices();

  /** Runs `action` inside `act`. Use it for any direct call of `services` or `phone`. */
  async function runAction<Result>(action: () => Result | Promise<Result>): Promise<Result> {
    let result!: Result;
    await act(async () => {
      result = await action();
      await clock.advance(0);
    });
    for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) {
      await act(async () => {
        jest.advanceTimersByTime(FRAME_DURATION_MS);
        await clock.advance(0);
      });
    }
    return result;
  }

  /** Advances `device.clock` and the global timers. */
  function advanceTime(durationMs: number): Promise<void> {
    return runAction(async () => {
      await clock.advance(durationMs);
      // An endless animation runs every frame, so a long interval would take real seconds.
      jest.advanceTimersByTime(Math.min(durationMs, MAX_UI_TIMER_MS));
    });
  }

  function sendEvent(element: ReactTestInstance, eventName: string, ...data: unknown[]) {
    return runAction(() => void fireEvent(element, eventName, ...data));
  }

  render(<PhoneWindows phone={phone} services={services} />);
  await runAction(() => services.start());

  return {
    phone,
    clock,
    services,
    runAction,
    advanceTime,

    /** A string or pattern is the name of a button. */
    press: (target: ReactTestInstance | string | RegExp) => sendEvent(getButton(target), 'press'),
    typeText: (input: ReactTestInstance, text: string) => sendEvent(input, 'changeText', text),

    /** Runs a TalkBack action: `swipeAction` on a row, `activate` on the hold button. */
    runAccessibilityAction: (element: ReactTestInstance, actionName: string) =>
      sendEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),

    async hold(target: ReactTestInstance | string | RegExp, durationMs = HOLD_DURATION_MS) {
      const user = userEvent.setup({ advanceTimers: (delayMs) => advanceTime(delayMs) });
      await user.longPress(getButton(target), { duration: durationMs });
      await advanceTime(0);
    },

    receiveSms: (body: string, sender = SOURCE_NUMBER) =>
      runAction(() => phone.receiveSms({ sender, body })),
    setConditions: (changes: PhoneConditionChanges) =>
      runAction(() => phone.setConditions(changes)),

    addSource: (values: Partial<SourceValues> = {}) =>
      runAction(() => services.sources.saveSource(null, { ...PLANT_SOURCE, ...values })),
  };
}

export type ScreenHarness = Awaited<ReturnType<typeof renderApp>>;

function getButton(target: ReactTestInstance | string | RegExp): ReactTestInstance {
  const isName = typeof target === 'string' || target instanceof RegExp;
  return isName ? screen.getByRole('button', { name: target }) : target;
}
