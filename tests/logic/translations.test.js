import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AppError } from '../../src/domain/AppError';
import { i18n } from '../../src/i18n';
import { describeError } from '../../src/i18n/describeError';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const sources = ['app', 'src'].flatMap((directory) =>
  readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(PROJECT_DIRECTORY, directory, fileName), 'utf8')),
);

/** Returns the distinct capture groups of `pattern` in the app's source. */
function findInSources(pattern) {
  const matches = sources.flatMap((source) => [...source.matchAll(pattern)]);
  return [...new Set(matches.flatMap((match) => match.slice(1)))];
}

/** A plural key exists only with a suffix, which `count` selects. */
const hasText = (key) => [1, 2].every((count) => i18n.exists(key, { count }));

test('every literal key of a t() call has a text', () => {
  const keys = findInSources(/\bt\(\s*'([^']+)'/g);

  expect(keys).toContain('today.verseOfTheDay');
  expect(keys.filter((key) => !hasText(key))).toEqual([]);
});

test('both keys of a conditional t() call have a text', () => {
  const keys = findInSources(/\bt\([^()'`]+\?\s*'([^']+)'\s*:\s*'([^']+)'/g);

  expect(keys).toContain('breathing.resume');
  expect(keys.filter((key) => !hasText(key))).toEqual([]);
});

test('the literal prefix of every template key exists', () => {
  const prefixes = findInSources(/\bt\(\s*`([\w.]+)\.\$\{/g);

  expect(prefixes).toContain('today.greeting');
  expect(prefixes.filter((prefix) => !i18n.exists(prefix))).toEqual([]);
});

test('every literal AppError code has a text', () => {
  const codes = findInSources(/new AppError\(\s*'(\w+)'/g);

  expect(codes).toContain('storage_full');
  expect(codes.filter((code) => !hasText(`errors.${code}`))).toEqual([]);
});

test('an error without a known code gets the general text', () => {
  expect(describeError(new TypeError('x is undefined'))).toBe(i18n.t('errors.unknown'));
});

test('a rate limit states its delay in whole minutes, rounded up', () => {
  const error = new AppError('rate_limited', 'Limit.', { retryAfterSec: 61 });

  expect(describeError(error)).toBe('Too many tries. Please wait 2 minutes.');
});
