import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { BodyFilter, ReplyTemplate, SourceValues } from './source';

export type SourceEditorParamList = {
  SourceForm: undefined;
  Duration: undefined;
  ReplyTemplate: undefined;
  BodyFilter: undefined;
  SenderPatterns: undefined;
  Repeat: undefined;
  Heartbeat: undefined;
};

export type SourceEditorNavigation = NativeStackNavigationProp<SourceEditorParamList>;

/** Formik path of a field of `SourceValues`. */
export type SourceFieldPath =
  keyof SourceValues | `replyTemplate.${keyof ReplyTemplate}` | `bodyFilter.${keyof BodyFilter}`;

export type SoundValues = Pick<SourceValues, 'soundId' | 'soundUri' | 'soundName'>;
