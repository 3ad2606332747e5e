import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration, formatTime } from '../../i18n/format';
import { Icon } from '../Icon';
import { InfoCard } from '../InfoCard';
import { Text } from '../Text';

const KIND_ICONS = {
  devotional: 'book-outline',
  meditation: 'headset-outline',
  breathing: 'leaf-outline',
  anxious: 'water-outline',
};

const SOURCE_ICONS = { phone: 'phone-portrait-outline', watch: 'watch-outline' };

export function SessionLogCard({ log }) {
  const { t } = useTranslation();
  const details = [
    formatTime(new Date(log.startedAt)),
    formatDuration(log.durationSec, { isShort: true }),
    !log.completed && t('progress.history.endedEarly'),
    log.moodAfter && t(`mood.names.${log.moodAfter}`),
  ];
  return (
    <InfoCard
      isBrief
      icon={KIND_ICONS[log.kind]}
      title={
        log.title
          ? t(`progress.history.titles.${log.kind}`, { title: log.title })
          : t(`progress.history.kinds.${log.kind}`)
      }
      message={details.filter(Boolean).join(' · ')}
      accessory={
        <View style={styles.source}>
          <Icon name={SOURCE_ICONS[log.source]} size={18} color="muted" />
          <Text variant="tab">{t(`progress.history.sources.${log.source}`)}</Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  source: { alignItems: 'center', gap: 2 },
});
