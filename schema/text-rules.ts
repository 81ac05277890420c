import { MAX_LABEL_LENGTH } from '@/config/limits';
import { MAX_PHRASE_LENGTH, MAX_TEMPLATE_LENGTH } from '@/config/source-limits';
import type { Source } from '@/types/source';
import type { ValidationErrorKey } from '@/types/validation';
import { foldText } from '@/utils/phrase';
import { hasUnknownPlaceholder } from '@/utils/reply-template';

function isBlank(text: string): boolean {
  return foldText(text) === '';
}

function countCodePoints(text: string): number {
  return [...text].length;
}

export function getLabelError(label: string, otherSources: Source[]): ValidationErrorKey | null {
  if (isBlank(label)) return 'sources.errors.labelRequired';
  if (countCodePoints(label) > MAX_LABEL_LENGTH) return 'sources.errors.labelTooLong';
  const foldedLabel = foldText(label);
  const isDuplicate = otherSources.some((source) => foldText(source.label) === foldedLabel);
  return isDuplicate ? 'sources.errors.labelDuplicate' : null;
}

export function getPhraseError(phrase: string): ValidationErrorKey | null {
  return countCodePoints(phrase) > MAX_PHRASE_LENGTH ? 'sources.errors.phraseTooLong' : null;
}

export function getCodeMarkerError(codeMarker: string): ValidationErrorKey | null {
  return isBlank(codeMarker) ? 'sources.errors.markerRequired' : getPhraseError(codeMarker);
}

export function getTemplateError(template: string): ValidationErrorKey | null {
  if (isBlank(template)) return 'sources.errors.templateRequired';
  if (hasUnknownPlaceholder(template)) return 'sources.errors.templatePlaceholder';
  return countCodePoints(template) > MAX_TEMPLATE_LENGTH ? 'sources.errors.templateTooLong' : null;
}
