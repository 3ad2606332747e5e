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
import { entrySchema, hasSameContent, RETENTION_DAYS } from '../../domain/journal';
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

  async function saveDraftAsEntry(transaction, draft) {
    const { id, body, tags, promptId, promptText, baseBody } = draft;
    const content = { body, tags, promptId, promptText, deleted: false };
    const stored = await getEntry(transaction, id);
    if (stored && !stored.deleted && hasSameContent(stored, draft)) return;

    // A backup from another phone changed the text during this edit, so both texts are kept.
    const isConflict = stored && !stored.deleted && ![baseBody, body].includes(stored.body);
    const newEntry = { id, createdAt: new Date().toISOString(), revision: null };
    const copy = { ...newEntry, id: device.createId() };
    await putChangedEntry(transaction, isConflict ? copy : (stored ?? newEntry), content);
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
    async saveEntry(draft) {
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
        if (entry && !entry.deleted) await putChangedEntry(transaction, entry, { deleted: true });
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
