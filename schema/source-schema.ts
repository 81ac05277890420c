import { array, boolean, number, object, string, type ObjectSchema, type TestContext } from 'yup';

import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@/config/limits';
import {
  MAX_HEARTBEAT_TIMEOUT_SEC,
  MAX_REPEAT_COUNT,
  MAX_REPEAT_INTERVAL_SEC,
  MIN_HEARTBEAT_TIMEOUT_SEC,
  MIN_REPEAT_COUNT,
  MIN_REPEAT_INTERVAL_SEC,
} from '@/config/source-limits';
import { CODE_POSITIONS } from '@/config/source-options';
import type { ReplyTemplate, Source, SourceValues } from '@/types/source';
import type { ValidationErrorKey } from '@/types/validation';
import { normalizeText } from '@/utils/phrase';
import { needsCodeMarker } from '@/utils/reply-template';

import {
  cleanList,
  createSenderListRules,
  getListError,
  PHRASE_LIST_RULES,
  type ListRules,
} from './list-rules';
import { getNumberError, getSenderError } from './sender-rules';
import { getCodeMarkerError, getLabelError, getTemplateError } from './text-rules';

/** Adapts a rule to a Yup test, so that a field reports only its first error. */
function createTest<Value>(
  getError: (value: Value, context: TestContext) => ValidationErrorKey | null,
) {
  return (value: Value, context: TestContext) => {
    const message = getError(value, context);
    return message === null || context.createError({ message });
  };
}

/** Unlike `normalizeText`, keeps inner whitespace and the joiners of emoji sequences. */
function trimText(text: string): string {
  return text.normalize('NFC').trim();
}

function createTextSchema(cleanText: (text: string) => string) {
  return string().defined().transform(cleanText);
}

function createListSchema(rules: ListRules) {
  return array(string().defined())
    .defined()
    .transform((items: string[]) => cleanList(items, rules))
    .test(createTest((items: string[]) => getListError(items, rules)));
}

function createIntegerSchema(min: number, max: number, rangeError: ValidationErrorKey) {
  const typeError: ValidationErrorKey = 'sources.errors.notInteger';
  return number()
    .defined()
    .typeError(typeError)
    .integer(typeError)
    .min(min, rangeError)
    .max(max, rangeError);
}

const replyTemplateSchema = object({
  template: createTextSchema(trimText).test(createTest(getTemplateError)),
  codePosition: string().oneOf(CODE_POSITIONS).defined(),
  codeMarker: createTextSchema(normalizeText).test(
    createTest((codeMarker: string, { parent }) =>
      needsCodeMarker(parent as ReplyTemplate) ? getCodeMarkerError(codeMarker) : null,
    ),
  ),
});

/**
 * Validates and cleans the values of a source. `otherSources` excludes the source itself.
 * Each error message is a `ValidationErrorKey`.
 */
export function createSourceSchema(otherSources: Source[]): ObjectSchema<SourceValues> {
  return object({
    label: createTextSchema((label) => trimText(label).replace(/\s+/g, ' ')).test(
      createTest((label: string) => getLabelError(label, otherSources)),
    ),
    phoneNumber: createTextSchema(normalizeText).test(
      createTest((sender: string) => getSenderError(sender, otherSources)),
    ),
    soundId: string().required(),
    soundUri: string().defined().nullable(),
    soundName: string().defined().nullable(),
    durationSec: createIntegerSchema(
      MIN_DURATION_SEC,
      MAX_DURATION_SEC,
      'sources.errors.durationRange',
    ),
    vibrate: boolean().defined(),
    overrideSilent: boolean().defined(),
    ackNumber: string()
      .defined()
      .nullable()
      .transform((ackNumber: string | null) => normalizeText(ackNumber ?? '') || null)
      .test(
        createTest((ackNumber: string | null) =>
          ackNumber === null ? null : getNumberError(ackNumber),
        ),
      ),
    enabled: boolean().defined(),
    replyTemplate: replyTemplateSchema.defined().nullable(),
    bodyFilter: object({
      requiredPhrases: createListSchema(PHRASE_LIST_RULES),
      ignoredPhrases: createListSchema(PHRASE_LIST_RULES),
    }),
    senderPatterns: createListSchema(createSenderListRules(otherSources)),
    repeatIntervalSec: createIntegerSchema(
      MIN_REPEAT_INTERVAL_SEC,
      MAX_REPEAT_INTERVAL_SEC,
      'sources.errors.repeatIntervalRange',
    ).nullable(),
    maxRepeatCount: createIntegerSchema(
      MIN_REPEAT_COUNT,
      MAX_REPEAT_COUNT,
      'sources.errors.repeatCountRange',
    ),
    heartbeatTimeoutSec: createIntegerSchema(
      MIN_HEARTBEAT_TIMEOUT_SEC,
      MAX_HEARTBEAT_TIMEOUT_SEC,
      'sources.errors.heartbeatRange',
    ).nullable(),
  }).noUnknown();
}
