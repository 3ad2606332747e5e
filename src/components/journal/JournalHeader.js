import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../Chip';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { TabHeader } from '../TabHeader';

export function JournalHeader({ filter, tags, isSearchable, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <TabHeader title={t('tabs.journal')}>
        <IconButton
          icon="trash-bin-outline"
          label={t('journal.deleted.title')}
          onPress={() => router.navigate('/journal/deleted')}
        />
      </TabHeader>
      {isSearchable && (
        <SearchField
          label={t('journal.search')}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      )}
      {tags.length > 0 && (
        <ChipScroller label={t('journal.tags.title')}>
          {[null, ...tags].map((tag) => (
            <Chip
              key={tag ?? ''}
              label={tag ?? t('common.all')}
              isSelected={tag === filter.tag}
              onPress={() => onChange({ ...filter, tag })}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
