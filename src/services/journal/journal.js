import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';

import { deleteDraft } from '../../db/journalDrafts';
import {
  countEntries,
  getEntry,
  listEntries,
  listRestorableEntries,
  listUsedTags,
  purgeDeletedEntries,
  putEntries,
} from '../../db/journalEntries';
import { entrySchema, hasSameContent, RETENTION_DAYS, sanitizeDraft } from '../../domain/journal';
import { getSearchTerms } from '../../domain/text';
import { validateInput } from '../../domain/validate';

export function createJournal({ database, device, events, runInBackground }) {
  async function runEdit(task) {
    await database.runTransaction(task);
    ['journal', 'journalDrafts', 'journalEdited'].forEach(events.publish);
  }

  function putChangedEntry(transaction, entry, changes) {
    const updatedAt = new Date().toISOString();
    return putEntries(transaction, [{ ...entry, ...changes, updatedAt, isDirty: true }]);
  }

  /** The retention period starts at `updatedAt`, which a clock that was set back must not lower. */
  function putDeletedEntry(transaction, entry) {
    const updatedAt = max([new Date(), entry.updatedAt]).toISOString();
    return putEntries(transaction, [{ ...entry, deleted: true, updatedAt, isDirty: true }]);
  }

  function putNewEntry(transaction, id, content) {
    const entry = { id, createdAt: new Date().toISOString(), revision: null };
    return putChangedEntry(transaction, entry, content);
  }

  async function saveDraftAsEntry(transaction, draft) {
    const { id, body, tags, promptId, promptText, baseBody } = draft;
    const content = { body, tags, promptId, promptText, deleted: false };
    const stored = await getEntry(transaction, id);
    if (!stored) return putNewEntry(transaction, id, content);
    if (!stored.deleted && hasSameContent(stored, draft)) return undefined;

    // A backup from another phone can change the text during an edit. A tombstone has none.
    const isChangedRemotely = ![baseBody, body, ''].includes(stored.body);
    if (!isChangedRemotely) return putChangedEntry(transaction, stored, content);
    if (body !== baseBody) return putNewEntry(transaction, device.createId(), content);
    return putChangedEntry(transaction, stored, { ...content, body: stored.body });
  }

  async function purgeExpiredEntries() {
    const cutoff = subDays(new Date(), RETENTION_DAYS).toISOString();
    const { changes } = await purgeDeletedEntries(database, cutoff);
    if (changes > 0) events.publish('journal');
  }

  return {
    countEntries: () => countEntries(database),
    listUsedTags: () => listUsedTags(database),
    listDeletedEntries: (page) => listRestorableEntries(database, page),
    listEntries: ({ query = '', tag }, page) =>
      listEntries(database, { terms: getSearchTerms(query), tag, ...page }),

    /** Turns the editor's draft into an entry. Invalid content rejects and changes nothing. */
    async saveEntry(input) {
      const draft = sanitizeDraft(input);
      validateInput(entrySchema, draft);
      await runEdit(async (transaction) => {
        await saveDraftAsEntry(transaction, draft);
        await deleteDraft(transaction, draft.id);
      });
    },

    /** Moves the entry to Recently Deleted, and discards its draft. */
    deleteEntry: (id) =>
      runEdit(async (transaction) => {
        const entry = await getEntry(transaction, id);
        if (entry && !entry.deleted) await putDeletedEntry(transaction, entry);
        await deleteDraft(transaction, id);
      }),

    restoreEntry: (id) =>
      runEdit(async (transaction) => {
        const entry = await getEntry(transaction, id);
        const isRestorable = entry?.deleted && entry.body !== '';
        if (isRestorable) await putChangedEntry(transaction, entry, { deleted: false });
      }),

    start() {
      const requestPurge = () => runInBackground('purge deleted entries', purgeExpiredEntries);
      requestPurge();
      return events.subscribe(['dayChanged', 'active'], requestPurge);
    },
  };
}
