import { useTranslation } from 'react-i18next';

import { useStartMeditation } from '../../hooks/usePlayback';
import { Icon } from '../Icon';
import { describeMeditation } from '../library/MeditationCard';
import { MediaCard } from '../MediaCard';
import { Section } from '../Section';

export function WindDown({ meditation }) {
  const { t } = useTranslation();
  const startMeditation = useStartMeditation();
  return (
    <Section title={t('today.windDown')}>
      <MediaCard
        isFeatured
        theme={meditation.theme}
        seed={meditation.id}
        title={meditation.title}
        subtitle={describeMeditation(meditation)}
        description={meditation.summary}
        indicator={<Icon name="play-circle" size={36} />}
        onPress={() => startMeditation(meditation.id)}
      />
    </Section>
  );
}
