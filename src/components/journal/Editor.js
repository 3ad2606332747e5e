import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { hasSameContent } from '../../domain/journal';
import { useJournalEditor } from '../../hooks/useJournalEditor';
import { describeError } from '../../i18n/describeError';
import { formatDate } from '../../i18n/format';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { BodyField } from './BodyField';
import { PromptCard } from './PromptCard';
import { TagPicker } from './TagPicker';
import { UnsavedChangesBanner } from './UnsavedChangesBanner';

export function Editor({ content }) {
  const { t } = useTranslation();
  const { entry, isRestored } = content;
  const { draft, updateDraft, draftError, save, remove, revertToEntry } = useJournalEditor(content);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const [date] = useState(() => (entry ? new Date(entry.createdAt) : new Date()));
  // While the keyboard is up, the prompt shrinks and the tags give way to the text.
  const isTyping = useKeyboardState((state) => state.isVisible) && isBodyFocused;
  const error = save.error ?? draftError;
  const removalKind = entry ? 'delete' : 'discard';

  const header = (
    <NavigationHeader title={formatDate(date, 'monthDay')}>
      {isTyping && (
        <IconButton
          icon="chevron-down"
          label={t('journal.editor.hideKeyboard')}
          onPress={Keyboard.dismiss}
        />
      )}
      {!isTyping && (entry || draft.body !== '') && (
        <IconButton
          icon="trash-outline"
          label={t(`journal.editor.${removalKind}.button`)}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </NavigationHeader>
  );

  const footer = (
    <>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <Button label={t('common.save')} isBusy={save.isPending} onPress={save.run} />
    </>
  );

  return (
    <Screen avoidsKeyboard header={header} footer={footer}>
      {!isTyping && isRestored && entry && !hasSameContent(draft, entry) && (
        <UnsavedChangesBanner onRevert={revertToEntry} />
      )}
      {!isTyping && (
        <PromptCard
          promptId={draft.promptId}
          promptText={draft.promptText}
          onChange={updateDraft}
        />
      )}
      {isTyping && draft.promptText && (
        <Text variant="control" numberOfLines={2}>
          {draft.promptText}
        </Text>
      )}
      <BodyField
        body={draft.body}
        minHeight={isTyping ? 80 : 220}
        onChange={(body) => updateDraft({ body })}
        onFocus={() => setIsBodyFocused(true)}
        onBlur={() => setIsBodyFocused(false)}
      />
      {!isTyping && <TagPicker tags={draft.tags} onChange={(tags) => updateDraft({ tags })} />}
      {isConfirming && (
        <ConfirmSheet
          title={t(`journal.editor.${removalKind}.title`)}
          message={t(`journal.editor.${removalKind}.message`)}
          confirmLabel={t(`journal.editor.${removalKind}.action`)}
          isBusy={remove.isPending}
          error={remove.error}
          onConfirm={remove.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
