import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useId, useRef, useState } from 'react';

import { useAction } from './useAction';
import { useCloseScreen } from './useCloseScreen';
import { useServices } from './useServices';

/** Reads the entry `id`, or a new entry with `promptId`, once for the calling screen. */
export function useEditorContent({ id, promptId }) {
  const { journalDrafts } = useServices();
  const { draftId } = useLocalSearchParams();
  return useQuery({
    queryKey: ['editor', useId(), id, promptId],
    queryFn: () =>
      id ? journalDrafts.openEntry(id) : journalDrafts.openNewEntry(promptId, draftId),
    gcTime: 0,
  });
}

/** Holds the editor's text, and stores it as a draft on every change. */
export function useJournalEditor({ draft: initialDraft, entry }) {
  const { journal, journalDrafts } = useServices();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [draft, setDraft] = useState(initialDraft);
  // Input events can arrive before React has rendered the previous one.
  const latestDraftRef = useRef(initialDraft);
  const isClosingRef = useRef(false);

  const draftWrite = useMutation({
    mutationFn: (nextDraft) => journalDrafts.saveDraft(nextDraft, entry),
    meta: { showsOwnError: true },
    gcTime: 0,
  });

  /** Runs `task` on the draft and closes the editor. A tap while the screen closes does nothing. */
  async function finishEditing(task) {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    const submittedDraft = latestDraftRef.current;
    try {
      await task(submittedDraft);
    } catch (error) {
      isClosingRef.current = false;
      if (latestDraftRef.current !== submittedDraft) draftWrite.mutate(latestDraftRef.current);
      throw error;
    }
    journalDrafts.releaseDraft(submittedDraft.id);
    closeScreen();
  }

  const actionOptions = { showsOwnError: true };
  const save = useAction(() => finishEditing(journal.saveEntry), actionOptions);
  const remove = useAction(() => finishEditing(({ id }) => journal.deleteEntry(id)), actionOptions);

  function updateDraft(changes) {
    const nextDraft = { ...latestDraftRef.current, ...changes };
    latestDraftRef.current = nextDraft;
    setDraft(nextDraft);
    // The keyboard can commit an autocorrection after Save, which must not leave a draft behind.
    if (isClosingRef.current) return;
    save.clearError();
    draftWrite.mutate(nextDraft);
    // The journal lock remounts the editor, and the route's `promptId` no longer finds this draft.
    if (!entry && 'promptId' in changes) navigation.setParams({ draftId: nextDraft.id });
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
