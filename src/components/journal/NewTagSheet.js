import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeTag, tagSchema } from '../../domain/journal';
import { validateInput } from '../../domain/validate';
import { useAction } from '../../hooks/useAction';
import { describeError } from '../../i18n/describeError';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TextField } from '../TextField';

export function NewTagSheet({ knownTags, onAdd, onClose }) {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const add = useAction(() => onAdd(validateInput(tagSchema, normalizeTag(input, knownTags))), {
    showsOwnError: true,
    onSuccess: onClose,
  });

  function updateInput(text) {
    setInput(text);
    add.clearError();
  }

  return (
    <BottomSheet title={t('journal.tags.new')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('journal.tags.name')}
        value={input}
        errorMessage={add.error && describeError(add.error)}
        returnKeyType="done"
        onChangeText={updateInput}
        onSubmitEditing={() => add.run()}
      />
      <Button label={t('journal.tags.add')} onPress={add.run} />
    </BottomSheet>
  );
}
