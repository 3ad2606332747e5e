import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';

import { useAction } from './useAction';
import { useCloseScreen } from './useCloseScreen';
import { useServices } from './useServices';

/** Reads the entry `id`, or a new entry with `promptId`, once for the calling screen. */
export function useEditorContent({ id, promptId }) {
  const { journalDrafts } = useServices();
  return useQuery({
    queryKey: ['editor', useId(), id, promptId],
    queryFn: () => (id ? journalDrafts.openEntry(id) : journalDrafts.openNewEntry(promptId)),
    gcTime: 0,
  });
}

/** Holds the editor's text, and stores it as a draft on every change. */
export function useJournalEditor({ draft: initialDraft, entry }) {
  const { journal, journalDrafts } = useServices();
  const closeScreen = useCloseScreen();
  const [draft, setDraft] = useState(initialDraft);
  const isClosedRef = useRef(false);

  function closeEditor() {
    isClosedRef.current = true;
    closeScreen();
  }

  const draftWrite = useMutation({
    mutationFn: (nextDraft) => journalDrafts.saveDraft(nextDraft, entry),
    meta: { showsOwnError: true },
    gcTime: 0,
  });
  const actionOptions = { onSuccess: closeEditor, showsOwnError: true };
  const save = useAction(() => journal.saveEntry(draft), actionOptions);
  const remove = useAction(() => journal.deleteEntry(draft.id), actionOptions);

  function updateDraft(changes) {
    // The keyboard can commit an autocorrection while the screen is closing.
    if (isClosedRef.current) return;
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    save.clearError();
    draftWrite.mutate(nextDraft);
  }

  return {
    draft,
    updateDraft,
    draftError: draftWrite.error,
    save,
    remove,
    revertToEntry() {
      const { body, tags, promptId, promptText } = entry;
      updateDraft({ body, tags, promptId, promptText, baseBody: body });
    },
  };
}
