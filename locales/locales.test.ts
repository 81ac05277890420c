import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import de from './de';
import en from './en';
import es from './es';
import sv from './sv';

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'config',
  'device',
  'hooks',
  'providers',
  'schema',
  'services',
  'utils',
];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** A string or template literal that starts with a top-level key, such as `alarms.${state}`. */
const KEY_LITERAL = new RegExp(`(?<=['"\`])(?:${Object.keys(en).join('|')})\\.[^'"\`\\n]+`, 'g');

type Messages = Record<string, string>;

function flattenMessages(node: object, prefix = ''): Messages {
  const entries = Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenMessages(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

function getPlaceholders(messages: Messages) {
  return Object.entries(messages).map(([key, message]) => [
    key,
    [...new Set(message.match(/{{.*?}}/g))].sort(),
  ]);
}

/** Returns one pattern per key literal. A `${}` expression matches one segment of a key. */
function findUsedKeyPatterns(): RegExp[] {
  return SOURCE_DIRECTORIES.map((directory) => join(__dirname, '..', directory))
    .flatMap((directory) =>
      readdirSync(directory, { encoding: 'utf8', recursive: true }).map((name) =>
        join(directory, name),
      ),
    )
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(KEY_LITERAL) ?? [])
    .map((literal) => literal.replace(/\$\{.*?(\}|$)/g, '\\w+').replaceAll('.', '\\.'))
    .map((pattern) => new RegExp(`^${pattern}$`));
}

const MESSAGES: Record<string, Messages> = {
  en: flattenMessages(en),
  sv: flattenMessages(sv),
  de: flattenMessages(de),
  es: flattenMessages(es),
};
const ENGLISH_KEYS = Object.keys(MESSAGES.en);
const PLURAL_KEYS = [
  ...new Set(
    ENGLISH_KEYS.filter((key) => PLURAL_SUFFIX.test(key)).map((key) =>
      key.replace(PLURAL_SUFFIX, ''),
    ),
  ),
];

it('has no key that the source does not use', () => {
  const patterns = findUsedKeyPatterns();
  const unusedKeys = ENGLISH_KEYS.filter(
    (key) => !patterns.some((pattern) => pattern.test(key.replace(PLURAL_SUFFIX, ''))),
  );

  expect(unusedKeys).toEqual([]);
});

it('has exactly the forms _one and _other for each plural key', () => {
  const expectedKeys = PLURAL_KEYS.flatMap((key) => [`${key}_one`, `${key}_other`]);

  expect(ENGLISH_KEYS.filter((key) => PLURAL_SUFFIX.test(key)).sort()).toEqual(expectedKeys.sort());
});

describe.each(['sv', 'de', 'es'])('translation %s', (language) => {
  it('has the same keys as English', () => {
    expect(Object.keys(MESSAGES[language]).sort()).toEqual([...ENGLISH_KEYS].sort());
  });

  it('has the same placeholders as English', () => {
    expect(Object.fromEntries(getPlaceholders(MESSAGES[language]))).toEqual(
      Object.fromEntries(getPlaceholders(MESSAGES.en)),
    );
  });
});

describe.each(Object.entries(MESSAGES))('language %s', (language, messages) => {
  it('has no empty message', () => {
    expect(Object.keys(messages).filter((key) => messages[key].trim() === '')).toEqual([]);
  });

  // Hermes has no Intl.PluralRules; browsers and Node.js do.
  describe.each([
    ['with', Intl.PluralRules],
    ['without', undefined],
  ])('%s Intl.PluralRules', (_description, pluralRules) => {
    afterEach(() => jest.restoreAllMocks());

    it.each([
      [0, 'other'],
      [1, 'one'],
      [2, 'other'],
      [1_000_000, 'other'],
    ])('resolves count %d to the form _%s', (count, form) => {
      jest.replaceProperty(
        globalThis,
        'Intl',
        Object.create(Intl, { PluralRules: { value: pluralRules } }),
      );
      // i18next caches plural rules, so each case loads a new instance.
      jest.resetModules();
      const { i18n } = jest.requireActual('./i18n');

      const messageTemplates = PLURAL_KEYS.map((key) =>
        i18n.t(key, { lng: language, count, skipInterpolation: true }),
      );

      expect(messageTemplates).toEqual(PLURAL_KEYS.map((key) => messages[`${key}_${form}`]));
    });
  });
});
