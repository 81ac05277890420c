import alarmScreen from './alarm-screen.json';
import alarms from './alarms.json';
import common from './common.json';
import csvExport from './export.json';
import notifications from './notifications.json';
import permissions from './permissions.json';
import readiness from './readiness.json';
import settings from './settings.json';
import sourceOptions from './source-options.json';
import sources from './sources.json';

export default {
  alarmScreen,
  alarms,
  common,
  csvExport,
  notifications,
  permissions,
  readiness,
  settings,
  sourceOptions,
  sources,
};
