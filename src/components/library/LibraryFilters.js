import { useTranslation } from 'react-i18next';

import { MEDITATION_THEMES, SESSION_LENGTHS_MIN } from '../../domain/meditations';
import { Chip, ChipScroller } from '../Chip';

export function LibraryFilters({ filter, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipScroller label={t('library.theme')}>
        {[null, ...MEDITATION_THEMES].map((theme) => (
          <Chip
            key={theme}
            label={theme ? t(`library.themes.${theme}`) : t('common.all')}
            isSelected={filter.theme === theme}
            onPress={() => onChange({ theme })}
          />
        ))}
      </ChipScroller>
      <ChipScroller label={t('library.length')}>
        {[null, ...SESSION_LENGTHS_MIN].map((minutes) => (
          <Chip
            key={minutes}
            label={minutes ? t('common.minutesShort', { count: minutes }) : t('library.anyLength')}
            isSelected={filter.minutes === minutes}
            onPress={() => onChange({ minutes })}
          />
        ))}
      </ChipScroller>
    </>
  );
}
