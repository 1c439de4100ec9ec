import { en } from './locales/en';
import { ja } from './locales/ja';

function flattenTexts(node: unknown, path = ''): [string, string][] {
  return typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node as object).flatMap(([key, child]) =>
        flattenTexts(child, `${path}.${key}`),
      );
}

const listKeys = (resources: unknown) =>
  flattenTexts(resources)
    .map(([key]) => key)
    .sort();

test('English and Japanese have the same keys', () => {
  expect(listKeys(ja)).toEqual(listKeys(en));
});

test('no Japanese text is an English sentence', () => {
  const untranslated = flattenTexts(ja).filter(([, text]) =>
    /^[a-z]+( [a-z]+){2,}[.?!]?$/i.test(text),
  );
  expect(untranslated).toEqual([]);
});
