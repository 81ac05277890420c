import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Alarms: undefined;
  Sources: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AlarmDetail: { alarmId: string };
  /** A null `sourceId` creates a source. */
  SourceEditor: { sourceId: string | null };
  Readiness: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
