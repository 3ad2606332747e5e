import { addDays } from 'date-fns/addDays';
import { array, object, string } from 'yup';

import { countCharacters, foldForSearch, isBlank, sanitizeText } from './text';

export const MAX_BODY_LENGTH = 5000;
export const MAX_TAG_COUNT = 10;
const MAX_TAG_LENGTH = 30;
export const RETENTION_DAYS = 30;
export const PROMPT_CATEGORIES = ['scripture', 'gratitude', 'growth', 'journey'];

// Each validation message is an `AppError` code.

export const tagSchema = string()
  .required('tag_empty')
  .test('length', 'tag_too_long', (tag) => countCharacters(tag) <= MAX_TAG_LENGTH);

export const entrySchema = object({
  body: string()
    .defined()
    .test('blank', 'body_empty', (body) => !isBlank(body))
    .test('length', 'body_too_long', (body) => countCharacters(body) <= MAX_BODY_LENGTH),
  tags: array(tagSchema).required().max(MAX_TAG_COUNT, 'too_many_tags'),
});

/** Tidies a typed tag. If it differs from one of `knownTags` only in case or accents, returns that. */
export function normalizeTag(input, knownTags) {
  const tag = sanitizeText(input).replace(/^\s*#/, '').replace(/\s+/g, ' ').trim();
  return knownTags.find((known) => foldForSearch(known) === foldForSearch(tag)) ?? tag;
}

export function sanitizeDraft(draft) {
  return { ...draft, body: sanitizeText(draft.body) };
}

export function getSearchText({ body, promptText, tags }) {
  return foldForSearch([body, promptText ?? '', ...tags].join(' '));
}

/** A deleted entry's `updatedAt` is the time of its deletion. */
export function getPurgeDate(deletedEntry) {
  return addDays(new Date(deletedEntry.updatedAt), RETENTION_DAYS);
}

/** Compares what the user edits, in an entry or a draft. */
export function hasSameContent(a, b) {
  return (
    a.body === b.body &&
    a.promptId === b.promptId &&
    JSON.stringify(a.tags) === JSON.stringify(b.tags)
  );
}
