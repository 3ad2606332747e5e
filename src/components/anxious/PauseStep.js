import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTimedStep } from '../../hooks/useAnxiousVisit';
import { radius, spacing } from '../../theme/metrics';
import { Thumbnail } from '../artwork/Thumbnail';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

const PAUSE_SEC = 10;

export function PauseStep({ onFinish }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { elapsedSec } = useTimedStep(PAUSE_SEC, onFinish);
  const size = Math.round(Math.min(260, height * 0.32));
  // The artwork follows the first frame, so that it does not delay the words.
  const showsArtwork = useDeferredValue(true, false);
  return (
    <View style={styles.step}>
      <View style={{ height: size }}>
        {showsArtwork && (
          <ProgressRing
            size={size}
            strokeWidth={5}
            color="accent"
            trackColor="skeleton"
            progress={elapsedSec / PAUSE_SEC}
          >
            <Thumbnail theme="anxiety" seed="pause" size={size - 30} borderRadius={radius.full} />
          </ProgressRing>
        )}
      </View>
      <Text variant="prayer" align="center">
        {t('anxious.pause.line')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
