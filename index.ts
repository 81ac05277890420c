import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { createDevice } from '@/device';
import { createHeadlessTask } from '@/device/headless-task';
import { openSqlDriver } from '@/device/sql-driver';
import { getTranslator } from '@/locales/i18n';
import { smsAlarm } from '@/modules/sms-alarm';
import { ALARM_COMPONENT_NAME, HEADLESS_TASK_NAME } from '@/modules/sms-alarm/binding';
import { createServices } from '@/services';

const DATABASE_NAME = 'rousebell.db';

const device = createDevice(smsAlarm);
const services = createServices({
  device,
  openSqlDriver: () => openSqlDriver(DATABASE_NAME),
  getTranslator: () => getTranslator(device.localization.getLocale()),
});

// Each root is required when its activity renders, so that a headless start evaluates no UI module.
/* eslint-disable @typescript-eslint/no-require-imports */
function MainEntry() {
  const { MainRoot } = require('@/app/main-root') as typeof import('@/app/main-root');
  return createElement(MainRoot, { services, device });
}

function AlarmEntry() {
  const { AlarmRoot } = require('@/app/alarm-root') as typeof import('@/app/alarm-root');
  return createElement(AlarmRoot, { services, device });
}
/* eslint-enable @typescript-eslint/no-require-imports */

const headlessTask = createHeadlessTask(smsAlarm, device.logger, () =>
  services.runBackgroundTask(),
);

registerRootComponent(MainEntry);
AppRegistry.registerComponent(ALARM_COMPONENT_NAME, () => AlarmEntry);
AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => headlessTask);

void services.start();
