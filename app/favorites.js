import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../src/components/Button';
import { CardList } from '../src/components/CardList';
import { Chip, ChipGroup } from '../src/components/Chip';
import { MeditationCard } from '../src/components/library/MeditationCard';
import { MessageState } from '../src/components/MessageState';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { Screen } from '../src/components/Screen';
import { VerseCard } from '../src/components/today/VerseCard';
import { getArtworkTheme } from '../src/domain/devotional';
import { openFromRoot } from '../src/hooks/useCloseScreen';
import { useFavoriteItems } from '../src/hooks/useFavorites';
import { formatLocalDate } from '../src/i18n/format';

const KINDS = {
  verse: {
    sourceRoute: '/',
    renderItem: (verse) => (
      <VerseCard
        verse={verse}
        label={formatLocalDate(verse.date, 'long')}
        theme={getArtworkTheme(verse.date)}
      />
    ),
  },
  meditation: {
    sourceRoute: '/library',
    renderItem: (meditation) => <MeditationCard meditation={meditation} />,
  },
};

export default function FavoritesScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState('verse');
  const query = useFavoriteItems(kind);

  const kindPicker = (
    <ChipGroup label={t('progress.favorites.title')}>
      {Object.keys(KINDS).map((name) => (
        <Chip
          key={name}
          label={t(`progress.favorites.${name}.tab`)}
          isSelected={name === kind}
          onPress={() => setKind(name)}
        />
      ))}
    </ChipGroup>
  );

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('progress.favorites.title')} />}
    >
      <CardList
        query={query}
        header={kindPicker}
        renderItem={KINDS[kind].renderItem}
        emptyState={
          <MessageState theme="gratitude" title={t(`progress.favorites.${kind}.empty`)}>
            <Button
              label={t(`progress.favorites.${kind}.action`)}
              variant="secondary"
              onPress={() => openFromRoot(KINDS[kind].sourceRoute)}
            />
          </MessageState>
        }
      />
    </Screen>
  );
}
