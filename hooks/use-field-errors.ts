import { getIn, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import * as limits from '@/config/limits';
import * as sourceLimits from '@/config/source-limits';
import type { SourceValues } from '@/types/source';
import type { SourceFieldPath } from '@/types/source-editor';
import type { ValidationErrorKey } from '@/types/validation';

import { useFormatter } from './use-formatter';

type FieldError = ValidationErrorKey | { [name: string]: FieldError } | undefined;

function getFirstErrorKey(error: FieldError): ValidationErrorKey | undefined {
  return typeof error === 'object' ? getFirstErrorKey(Object.values(error)[0]) : error;
}

/** Translates the validation errors of the enclosing source form. */
export function useFieldErrors() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { errors, touched } = useFormikContext<SourceValues>();

  function translateError(key: ValidationErrorKey | null | undefined): string | undefined {
    if (!key) return undefined;
    return t(key, {
      maxLabelLength: limits.MAX_LABEL_LENGTH,
      minNumberDigits: limits.MIN_NUMBER_DIGITS,
      maxNumberDigits: limits.MAX_NUMBER_DIGITS,
      minSenderIdLength: limits.MIN_SENDER_ID_LENGTH,
      maxSenderIdLength: limits.MAX_SENDER_ID_LENGTH,
      minDuration: formatDuration(limits.MIN_DURATION_SEC),
      maxDuration: formatDuration(limits.MAX_DURATION_SEC),
      minPatternCharacters: sourceLimits.MIN_PATTERN_CHARACTERS,
      maxSenderPatternCount: sourceLimits.MAX_SENDER_PATTERN_COUNT,
      maxPhraseLength: sourceLimits.MAX_PHRASE_LENGTH,
      maxPhraseCount: sourceLimits.MAX_PHRASE_COUNT,
      maxTemplateLength: sourceLimits.MAX_TEMPLATE_LENGTH,
      minRepeatInterval: formatDuration(sourceLimits.MIN_REPEAT_INTERVAL_SEC),
      maxRepeatInterval: formatDuration(sourceLimits.MAX_REPEAT_INTERVAL_SEC),
      minRepeatCount: sourceLimits.MIN_REPEAT_COUNT,
      maxRepeatCount: sourceLimits.MAX_REPEAT_COUNT,
      minHeartbeatTimeout: formatDuration(sourceLimits.MIN_HEARTBEAT_TIMEOUT_SEC),
      maxHeartbeatTimeout: formatDuration(sourceLimits.MAX_HEARTBEAT_TIMEOUT_SEC),
    });
  }

  /** Returns the first error at or below `path`. */
  function getError(path: SourceFieldPath): string | undefined {
    return translateError(getFirstErrorKey(getIn(errors, path) as FieldError));
  }

  /** Returns the error only after the user has left the field or submitted it. */
  function getTouchedError(path: SourceFieldPath): string | undefined {
    return getIn(touched, path) ? getError(path) : undefined;
  }

  return { translateError, getError, getTouchedError };
}
