import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from './en';
import { es } from './es';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns `[key, text]` for every text of a nested catalogue. */
function listEntries(node, key) {
  if (typeof node !== 'object') return [[key, String(node)]];
  return Object.entries(node).flatMap(([name, child]) =>
    listEntries(child, key ? `${key}.${name}` : name),
  );
}

function listKeys(catalogue) {
  return listEntries(catalogue)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(catalogue) {
  const listPlaceholders = (text) => [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort();
  return Object.fromEntries(
    listEntries(catalogue).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

/** Returns the first group of every match of `pattern` in the production code under `directory`. */
function findInSource(directory, pattern) {
  return readdirSync(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => /(?<!\.test)\.js$/.test(fileName))
    .map((fileName) => readFileSync(path.join(REPOSITORY_DIRECTORY, directory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]));
}

describe('the translation catalogues', () => {
  it('have the same keys in English and Spanish', () => {
    expect(listKeys(es)).toEqual(listKeys(en));
  });

  it('have the same placeholders in English and Spanish', () => {
    expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
  });

  it('hold every key that the app names literally', () => {
    const keys = listKeys(en);
    const usedKeys = findInSource(
      'src',
      new RegExp(`'((?:${Object.keys(en).join('|')}):[\\w.]+)'`, 'g'),
    ).map((key) => key.replace(':', '.'));

    const missingKeys = usedKeys.filter(
      (usedKey) =>
        !keys.some(
          (key) => key === usedKey || key === `${usedKey}_other` || key.startsWith(`${usedKey}.`),
        ),
    );

    expect(missingKeys).toEqual([]);
  });

  it('hold a message for every error code of the domain', () => {
    const codes = findInSource('domain/src', /new DomainError\(\s*'(\w+)'/g);

    expect(codes.filter((code) => code !== 'invalid_argument' && !en.errors[code])).toEqual([]);
  });
});
