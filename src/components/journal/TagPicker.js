import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_TAG_COUNT } from '../../domain/journal';
import { useUsedTags } from '../../hooks/useJournal';
import { showToast } from '../../hooks/useToast';
import { Chip, ChipScroller } from '../Chip';
import { Section } from '../Section';
import { NewTagSheet } from './NewTagSheet';

export function TagPicker({ tags, onChange }) {
  const { t } = useTranslation();
  const usedTags = useUsedTags();
  const [isAdding, setIsAdding] = useState(false);
  // The entry's own tags come first, and keep their position while they are toggled.
  const [leadingTags, setLeadingTags] = useState(tags);
  const suggestedTags = t('journal.tags.suggested', { returnObjects: true });
  const knownTags = [...new Set([...leadingTags, ...suggestedTags, ...usedTags, ...tags])];

  function selectTag(tag) {
    if (tags.includes(tag)) return;
    if (tags.length < MAX_TAG_COUNT) onChange([...tags, tag]);
    else showToast(t('errors.too_many_tags'), { isError: true });
  }

  function toggleTag(tag) {
    if (tags.includes(tag)) onChange(tags.filter((other) => other !== tag));
    else selectTag(tag);
  }

  function openNewTagSheet() {
    // On Android the body stays focused after Back hides its keyboard, and would hide this picker.
    Keyboard.dismiss();
    setIsAdding(true);
  }

  function addTag(tag) {
    setLeadingTags([tag, ...leadingTags]);
    selectTag(tag);
  }

  return (
    <Section title={t('journal.tags.title')}>
      <ChipScroller label={t('journal.tags.title')}>
        <Chip role="button" icon="add" label={t('journal.tags.new')} onPress={openNewTagSheet} />
        {knownTags.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipScroller>
      {isAdding && (
        <NewTagSheet knownTags={knownTags} onAdd={addTag} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
