import { deleteDraft, listDrafts, putDraft } from '../../db/journalDrafts';
import { getEntry } from '../../db/journalEntries';
import { getPrompt } from '../../db/prompts';
import { hasSameContent, sanitizeDraft } from '../../domain/journal';
import { isBlank } from '../../domain/text';
import { combineCleanups } from '../eventBus';

/**
 * A draft is the editor's content: `{id, promptId, promptText, body, tags, baseBody}`. The `open`
 * functions return it with `entry`, the stored entry or null, and whether it `isRestored`.
 */
export function createJournalDrafts({ database, device, events, runInBackground }) {
  // Drafts whose write is pending or has failed, as on a full disk. They outlive their editor.
  const unwrittenDrafts = new Map();

  async function listAllDrafts() {
    const storedDrafts = await listDrafts(database);
    return [
      ...[...unwrittenDrafts.values()].reverse(),
      ...storedDrafts.filter(({ id }) => !unwrittenDrafts.has(id)),
    ];
  }

  async function writeDraft(draft) {
    unwrittenDrafts.set(draft.id, draft);
    await putDraft(database, draft);
    if (unwrittenDrafts.get(draft.id) === draft) unwrittenDrafts.delete(draft.id);
  }

  function retryFailedWrites() {
    for (const draft of [...unwrittenDrafts.values()]) {
      runInBackground('store draft', () => writeDraft(draft));
    }
  }

  return {
    listDrafts: listAllDrafts,

    /**
     * Continues the unsaved new entry `draftId`, or else the latest one, with `promptId` if that
     * is given. Starts a new entry when there is none.
     */
    async openNewEntry(promptId, draftId) {
      const drafts = (await listAllDrafts()).filter(({ baseBody }) => baseBody === null);
      const restored =
        drafts.find(({ id }) => id === draftId) ??
        drafts.find((draft) => !promptId || draft.promptId === promptId);
      if (restored) return { draft: restored, entry: null, isRestored: true };

      const prompt = promptId ? await getPrompt(database, promptId) : null;
      const draft = {
        id: device.createId(),
        promptId: prompt?.id ?? null,
        promptText: prompt?.text ?? null,
        body: '',
        tags: [],
        baseBody: null,
      };
      return { draft, entry: null, isRestored: false };
    },

    /** Resolves to null when there is neither an entry nor a draft with `id`. */
    async openEntry(id) {
      const stored = await getEntry(database, id);
      const entry = stored?.deleted ? null : stored;
      const restored = (await listAllDrafts()).find((draft) => draft.id === id);
      if (restored) return { draft: restored, entry, isRestored: true };
      if (!entry) return null;

      const { promptId, promptText, body, tags } = entry;
      const draft = { id, promptId, promptText, body, tags, baseBody: body };
      return { draft, entry, isRestored: false };
    },

    /** Stores the draft, or removes it when it holds nothing beyond `entry`. */
    async saveDraft(input, entry) {
      const draft = { ...sanitizeDraft(input), updatedAt: new Date().toISOString() };
      const isRedundant = entry ? hasSameContent(draft, entry) : isBlank(draft.body);
      unwrittenDrafts.delete(draft.id);
      try {
        await (isRedundant ? deleteDraft(database, draft.id) : writeDraft(draft));
      } finally {
        events.publish('journalDrafts');
      }
    },

    /** Drops the in-memory copy of a draft that was saved as an entry or discarded. */
    releaseDraft(id) {
      if (unwrittenDrafts.delete(id)) events.publish('journalDrafts');
    },

    start: () =>
      combineCleanups([
        events.subscribe(['active', 'background'], retryFailedWrites),
        events.subscribe(['dataDeleted'], () => unwrittenDrafts.clear()),
      ]),
  };
}
