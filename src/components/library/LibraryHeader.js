import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useLifecycle';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { SectionLabel } from '../Section';
import { TabHeader } from '../TabHeader';
import { LibraryFilters } from './LibraryFilters';

function ToggleButton({ icon, label, isOn, onChange }) {
  return (
    <IconButton
      icon={isOn ? icon : `${icon}-outline`}
      label={label}
      role="checkbox"
      aria-checked={isOn}
      variant={isOn ? 'selected' : 'surface'}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function LibraryHeader({ filter, matchCount, onChange }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const countLabel = [
    t('library.count', { count: matchCount }),
    filter.favoritesOnly && t('library.favorites'),
    filter.downloadedOnly && t('library.downloaded'),
  ];

  function setSearchOpen(isOpen) {
    setIsSearchOpen(isOpen);
    onChange({ query: '' });
  }

  return (
    <>
      <TabHeader title={t('tabs.library')}>
        <ToggleButton
          icon="heart"
          label={t('library.favoritesOnly')}
          isOn={filter.favoritesOnly}
          onChange={(favoritesOnly) => onChange({ favoritesOnly })}
        />
        <ToggleButton
          icon="arrow-down-circle"
          label={t('library.downloadedOnly')}
          isOn={filter.downloadedOnly}
          onChange={(downloadedOnly) => onChange({ downloadedOnly })}
        />
        <ToggleButton
          icon="search"
          label={t('library.search')}
          isOn={isSearchOpen}
          onChange={setSearchOpen}
        />
      </TabHeader>
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('library.searchField')}
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
        />
      )}
      <LibraryFilters filter={filter} onChange={onChange} />
      {matchCount > 0 && !isOnline && (
        <Banner tone="info" icon="cloud-offline-outline" message={t('library.offline')} />
      )}
      {matchCount > 0 && <SectionLabel>{countLabel.filter(Boolean).join(' · ')}</SectionLabel>}
    </>
  );
}
