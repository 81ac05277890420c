import type { ParseKeys } from 'i18next';

/** Translation key of a validation message. The form translates it. */
export type ValidationErrorKey = Extract<ParseKeys, `sources.errors.${string}`>;
