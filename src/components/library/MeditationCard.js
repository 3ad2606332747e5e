import { useTranslation } from 'react-i18next';

import { getLengthMinutes } from '../../domain/meditations';
import { useDownloadedIds } from '../../hooks/useDownloads';
import { useStartMeditation } from '../../hooks/usePlayback';
import { i18n } from '../../i18n';
import { formatReference } from '../../i18n/format';
import { FavoriteButton } from '../FavoriteButton';
import { Icon } from '../Icon';
import { MediaCard } from '../MediaCard';

export function describeMeditation(meditation) {
  const length = i18n.t('common.minutesShort', { count: getLengthMinutes(meditation) });
  return `${formatReference(meditation.scriptureRef)} · ${length}`;
}

export function MeditationCard({ meditation }) {
  const { t } = useTranslation();
  const isDownloaded = useDownloadedIds().has(meditation.id);
  const startMeditation = useStartMeditation();
  return (
    <MediaCard
      theme={meditation.theme}
      seed={meditation.id}
      title={meditation.title}
      subtitle={describeMeditation(meditation)}
      statusLabel={isDownloaded && t('library.downloaded')}
      badge={isDownloaded && <Icon name="arrow-down-circle" size={16} />}
      action={<FavoriteButton kind="meditation" item={meditation} name={meditation.title} />}
      onPress={() => startMeditation(meditation.id)}
    />
  );
}
