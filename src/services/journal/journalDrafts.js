import { deleteDraft, listDrafts, putDraft } from '../../db/journalDrafts';
import { getEntry } from '../../db/journalEntries';
import { getPrompt } from '../../db/prompts';
import { hasSameContent } from '../../domain/journal';

/**
 * A draft is the editor's content: `{id, promptId, promptText, body, tags, baseBody}`. The `open`
 * functions return it with `entry`, the stored entry or null, and whether it `isRestored`.
 */
export function createJournalDrafts({ database, device, events }) {
  return {
    listDrafts: () => listDrafts(database),

    /** Continues the latest unsaved new entry, with `promptId` if that is given, or starts one. */
    async openNewEntry(promptId) {
      const restored = (await listDrafts(database)).find(
        (draft) => draft.baseBody === null && (!promptId || draft.promptId === promptId),
      );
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
      const restored = (await listDrafts(database)).find((draft) => draft.id === id);
      if (restored) return { draft: restored, entry, isRestored: true };
      if (!entry) return null;

      const { promptId, promptText, body, tags } = entry;
      const draft = { id, promptId, promptText, body, tags, baseBody: body };
      return { draft, entry, isRestored: false };
    },

    /** Stores `draft`, or removes it when it holds nothing beyond `entry`. */
    async saveDraft(draft, entry) {
      const isRedundant = entry ? hasSameContent(draft, entry) : draft.body.trim() === '';
      if (isRedundant) await deleteDraft(database, draft.id);
      else await putDraft(database, { ...draft, updatedAt: new Date().toISOString() });
      events.publish('journalDrafts');
    },
  };
}
