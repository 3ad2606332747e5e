import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PROMPT_CATEGORIES } from '../../domain/journal';
import { BottomSheet } from '../BottomSheet';
import { Chip, ChipScroller } from '../Chip';
import { ListRow, RowGroup } from '../ListRow';
import { Text } from '../Text';

export function PromptSheet({
  prompts,
  initialCategory = PROMPT_CATEGORIES[0],
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [category, setCategory] = useState(initialCategory);

  function selectPrompt(prompt) {
    onSelect(prompt);
    onClose();
  }

  return (
    <BottomSheet title={t('journal.prompt.choose')} onClose={onClose}>
      <ChipScroller label={t('journal.prompt.category')}>
        {PROMPT_CATEGORIES.map((name) => (
          <Chip
            key={name}
            label={t(`journal.categories.${name}`)}
            background="tintedSurface"
            isSelected={name === category}
            onPress={() => setCategory(name)}
          />
        ))}
      </ChipScroller>
      {prompts.length === 0 && <Text>{t('journal.prompt.unavailable')}</Text>}
      <RowGroup>
        {prompts
          .filter((prompt) => prompt.category === category)
          .map((prompt) => (
            <ListRow key={prompt.id} label={prompt.text} onPress={() => selectPrompt(prompt)} />
          ))}
      </RowGroup>
    </BottomSheet>
  );
}
