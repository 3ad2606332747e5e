import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import breathPrayers from '../../content/breathPrayers.json';
import { getCycleSec } from '../../domain/breathing';
import { pickRandom } from '../../domain/random';
import { useBreathingSession } from '../../hooks/useBreathingSession';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { formatClock, formatPatternTiming } from '../../i18n/format';
import { IconButton } from '../IconButton';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { BreathingGuide } from './BreathingGuide';

export function BreathingSession({ pattern, minutes, onFinish }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { hapticsOn, breathPrayerOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const [prayer] = useState(() => pickRandom(breathPrayers));
  const { clock, cycleCount, getResult } = useBreathingSession({ pattern, minutes, onFinish });
  const cycleNumber = Math.min(cycleCount, Math.floor(clock.elapsedSec / getCycleSec(pattern)) + 1);

  function endSession() {
    const result = getResult();
    if (result.completed) onFinish(result);
    else closeScreen();
  }

  const header = (
    <NavigationHeader
      title={`${pattern.name} · ${formatPatternTiming(pattern)}`}
      closeIcon="close"
      closeLabel={t('common.endSession')}
      onClose={endSession}
    >
      <IconButton
        icon="pulse-outline"
        label={t('common.haptics')}
        role="switch"
        aria-checked={hapticsOn}
        variant={hapticsOn ? 'tinted' : 'plain'}
        onPress={() => updateSettings({ hapticsOn: !hapticsOn })}
      />
    </NavigationHeader>
  );

  const footer = (
    <>
      <Text color="muted" align="center" maxScale={1.3}>
        {t('breathing.status', {
          number: cycleNumber,
          total: cycleCount,
          remaining: formatClock(clock.totalSec - clock.elapsedSec),
        })}
      </Text>
      <IconButton
        icon={clock.isPaused ? 'play' : 'pause'}
        label={t(clock.isPaused ? 'breathing.resume' : 'common.pause')}
        size={64}
        onPress={clock.isPaused ? clock.resume : clock.pause}
        style={styles.pauseButton}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <BreathingGuide pattern={pattern} clock={clock} prayer={breathPrayerOn ? prayer : null} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pauseButton: { alignSelf: 'center', marginTop: 8 },
});
