import path from 'node:path';

import { DEFAULT_SOURCE_VALUES } from '@/config/source-defaults';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createFakePhone } from '@/dev/fakes/fake-phone';
import { i18n } from '@/locales/i18n';
import { ALARM_COMPONENT_NAME, HEADLESS_TASK_NAME } from '@/modules/sms-alarm/binding';
import { createServices } from '@/services';
import { createFakeBinding } from '@/test/support/fake-binding';
import { createSqlJsDriver } from '@/test/support/sql-js-driver';

const UI_MODULE_PATTERN = /^(app|components|hooks|providers|store|assets)\//;
const DEFERRED_PACKAGE_PATTERN =
  /^node_modules\/(@react-navigation|@gorhom|@shopify|@expo-google-fonts|iconsax|formik|react-i18next|react-native-(gesture|reanimated|screens|svg)|expo-(audio|document-picker|file-system|font|notifications|sharing))/;

const SMS = { id: 'a', sender: '3315', body: 'Pump 3 fault', subscriptionId: null, sequence: 1 };

async function createDatabaseWithSource() {
  const driver = await createSqlJsDriver();
  const services = createServices({
    device: createFakePhone({ clock: createFakeClock(Date.now()) }).device,
    openSqlDriver: async () => driver,
    getTranslator: () => i18n.t,
  });
  await services.start();
  const values = { ...DEFAULT_SOURCE_VALUES, label: 'Plant', phoneNumber: SMS.sender };
  await services.sources.saveSource(null, values);
  return driver;
}

function getEvaluatedModules(): string[] {
  return Object.keys(require.cache).map((modulePath) => path.relative(__dirname, modulePath));
}

/** Evaluates index.ts in an empty module registry, with one matching SMS in the pending queue. */
async function startProcess() {
  const driver = await createDatabaseWithSource();
  jest.resetModules();

  const resolveNothing = async () => undefined;
  let reportSound: (modules: string[]) => void;
  const modulesAtSound = new Promise<string[]>((resolve) => (reportSound = resolve));
  const { binding } = createFakeBinding({
    getBootCount: () => 1,
    getElapsedTime: () => 0,
    getRingerMode: () => 'normal',
    getPendingSms: async (afterSequence) =>
      afterSequence === 0 ? [{ ...SMS, timestamp: Date.now() }] : [],
    takeAcknowledgedAlarmIds: async () => [],
    // Never settles, so that no work of the services outlives the test.
    playAlarm: () => new Promise(() => reportSound(getEvaluatedModules())),
    hideNotification: resolveNothing,
    scheduleTask: resolveNothing,
    startTask: resolveNothing,
    stopAlarm: resolveNothing,
  });
  jest.doMock('@/modules/sms-alarm', () => ({ smsAlarm: binding }));
  jest.doMock('@/device/sql-driver', () => ({ openSqlDriver: async () => driver }));

  const { AppRegistry } = jest.requireActual<typeof import('react-native')>('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.requireActual('./index');
  const [taskName, getTask] = registerHeadlessTask.mock.calls[0];
  void getTask()({});

  return {
    taskName,
    componentNames: registerComponent.mock.calls.map(([name]) => name),
    modulesAtSound: await modulesAtSound,
  };
}

// The alarm keeps sounding after each test, so its timers must not be real.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

it('registers both roots and the headless task', async () => {
  const { componentNames, taskName } = await startProcess();

  expect(componentNames).toEqual(expect.arrayContaining(['main', ALARM_COMPONENT_NAME]));
  expect(taskName).toBe(HEADLESS_TASK_NAME);
});

it('sounds a pending SMS before it evaluates any UI module or deferred package', async () => {
  const { modulesAtSound } = await startProcess();

  expect(modulesAtSound).toContain('services/index.ts');
  expect(modulesAtSound.filter((name) => UI_MODULE_PATTERN.test(name))).toEqual([]);
  expect(modulesAtSound.filter((name) => DEFERRED_PACKAGE_PATTERN.test(name))).toEqual([]);
});
