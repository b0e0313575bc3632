import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { LANGUAGE_CODES, LANGUAGES } from '../i18n/languages';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(section: object, prefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

function readAppSource(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
}

const englishTexts = Object.fromEntries(flattenTexts(LANGUAGES.en.translation));

describe.each(LANGUAGE_CODES)('the %s translation', language => {
  const texts = flattenTexts(LANGUAGES[language].translation);

  it('has the English keys, with one plural form per CLDR category', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect(new Set(texts.map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  it('has the English placeholders in each text', () => {
    for (const [key, text] of texts) {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      expect
        .soft(listPlaceholders(text), key)
        .toEqual(listPlaceholders(englishText));
    }
  });

  it('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it('has no key that neither a string nor a template literal in the app matches', () => {
  const source = readAppSource();
  const templatePatterns = [...source.matchAll(/\bt\(\s*`(\w+\..*?)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );

  const unusedKeys = Object.keys(englishTexts)
    .map(key => key.replace(PLURAL_SUFFIX, ''))
    .filter(
      key =>
        !source.includes(`'${key}'`) &&
        !templatePatterns.some(pattern => pattern.test(key)),
    );

  expect(unusedKeys).toEqual([]);
});
