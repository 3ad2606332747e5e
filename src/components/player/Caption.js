import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCaptionIndex } from '../../domain/meditations';
import { usePlaybackControls, usePlaybackState } from '../../hooks/usePlayback';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../Banner';
import { Text } from '../Text';

/** The spoken line, or the reason why nothing is playing. */
export function Caption({ meditation }) {
  const { t } = useTranslation();
  const { captions, summary } = meditation;
  const captionIndex = usePlaybackState((state) => getCaptionIndex(captions, state.positionSec));
  const isLoading = usePlaybackState((state) => state.phase === 'loading');
  const errorCode = usePlaybackState((state) => state.errorCode);
  const { togglePlaying } = usePlaybackControls();

  return (
    <View style={styles.container}>
      {errorCode ? (
        <Banner
          icon="cloud-offline-outline"
          message={describeError({ code: errorCode })}
          actionLabel={t('common.retry')}
          onAction={togglePlaying}
        />
      ) : (
        <Text variant="verse" color="onBrand" align="center">
          {isLoading ? t('player.loading') : (captions[captionIndex]?.text ?? summary)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Holds four lines, so that the controls stay still from one caption to the next.
  container: { minHeight: 116, justifyContent: 'center' },
});
