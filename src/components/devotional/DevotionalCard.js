import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getArtworkTheme, getReadingMinutes } from '../../domain/devotional';
import { useIsDevotionalCompleted } from '../../hooks/useDevotionals';
import { formatLocalDate, formatReference } from '../../i18n/format';
import { Icon } from '../Icon';
import { MediaCard } from '../MediaCard';

/** The featured card previews the reflection. The plain one shows the date. */
export function DevotionalCard({ devotional, isFeatured = false }) {
  const { t } = useTranslation();
  const isCompleted = useIsDevotionalCompleted(devotional);
  const detail = isFeatured
    ? t('devotional.readingTime', { count: getReadingMinutes(devotional) })
    : formatLocalDate(devotional.date, 'shortMonthDay');
  return (
    <MediaCard
      isFeatured={isFeatured}
      theme={getArtworkTheme(devotional.date)}
      seed={devotional.id}
      title={devotional.title}
      subtitle={`${formatReference(devotional.passageRef)} · ${detail}`}
      description={isFeatured && devotional.reflection}
      statusLabel={isCompleted && t('devotional.completed')}
      indicator={
        <Icon
          name={isCompleted ? 'checkmark-circle' : 'chevron-forward'}
          size={isCompleted ? 24 : 18}
        />
      }
      onPress={() => router.navigate(`/devotional/${devotional.date}`)}
    />
  );
}
