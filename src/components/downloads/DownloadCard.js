import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDownload } from '../../hooks/useDownloads';
import { useStartMeditation } from '../../hooks/usePlayback';
import { formatMegabytes } from '../../i18n/format';
import { spacing } from '../../theme/metrics';
import { MediaCard } from '../MediaCard';
import { DownloadButton } from './DownloadButton';
import { DownloadFailure } from './DownloadFailure';

export function DownloadCard({ download }) {
  const { t } = useTranslation();
  const { meditation, state, bytes } = download;
  const { progress } = useDownload(meditation.id);
  const startMeditation = useStartMeditation();
  return (
    <View style={styles.container}>
      <MediaCard
        theme={meditation.theme}
        seed={meditation.id}
        title={meditation.title}
        subtitle={t(`library.downloads.states.${state}`, {
          size: formatMegabytes(bytes),
          percent: Math.round(progress * 100),
        })}
        action={<DownloadButton meditation={meditation} />}
        onPress={() => startMeditation(meditation.id)}
      />
      <DownloadFailure meditationId={meditation.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
