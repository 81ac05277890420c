import type { ReplyTemplate } from '@/types/source';

export const PLACEHOLDER_NAMES = ['text', 'code'] as const;

export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];

export interface TextSelection {
  start: number;
  end: number;
}

const PLACEHOLDER = /\{\s*(text|code)\s*\}/gi;

/** Replaces in one pass, so a placeholder inside a substituted value stays literal. */
export function fillPlaceholders(
  template: string,
  values: Record<PlaceholderName, string>,
): string {
  return template.replace(PLACEHOLDER, (_match, name: string) =>
    name.toLowerCase() === 'code' ? values.code : values.text,
  );
}

export function hasCodePlaceholder(template: string): boolean {
  return (template.match(PLACEHOLDER) ?? []).some((placeholder) => /code/i.test(placeholder));
}

/** True for an unknown name such as `{id}` and for an unbalanced brace such as `{code`. */
export function hasUnknownPlaceholder(template: string): boolean {
  return /[{}]/.test(template.replace(PLACEHOLDER, ''));
}

export function needsCodeMarker({ template, codePosition }: ReplyTemplate): boolean {
  return codePosition === 'after_marker' && hasCodePlaceholder(template);
}

/** Replaces `selection`, or appends. Adds no space, because some systems expect "#{code}". */
export function insertPlaceholder(
  template: string,
  name: PlaceholderName,
  { start, end }: TextSelection = { start: template.length, end: template.length },
): string {
  return `${template.slice(0, start)}{${name}}${template.slice(end)}`;
}
