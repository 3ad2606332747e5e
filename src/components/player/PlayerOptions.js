import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePlaybackControls, usePlaybackState } from '../../hooks/usePlayback';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SleepTimerSheet } from './SleepTimerSheet';
import { SoundSheet } from './SoundSheet';
import { TranscriptSheet } from './TranscriptSheet';

function OptionButton({ icon, text, label = text, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.option, { backgroundColor: colors.onBrandControl }]}
    >
      <Icon name={icon} size={17} color="onBrand" />
      <Text variant="captionStrong" color="onBrand">
        {text}
      </Text>
    </Touchable>
  );
}

export function PlayerOptions({ meditation }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { stopSession } = usePlaybackControls();
  const sleepTimerMin = usePlaybackState((state) => state.sleepTimerMin);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const timerLength = sleepTimerMin && t('common.minutesShort', { count: sleepTimerMin });

  function endSession() {
    if (!stopSession()) closeScreen();
  }

  return (
    <View style={styles.options}>
      <OptionButton
        icon="rainy-outline"
        text={t('player.sound.title')}
        onPress={() => setOpenSheet('sound')}
      />
      <OptionButton
        icon={sleepTimerMin ? 'moon' : 'moon-outline'}
        text={timerLength ?? t('player.sleepTimer.short')}
        label={[t('player.sleepTimer.title'), timerLength].filter(Boolean).join(', ')}
        onPress={() => setOpenSheet('sleepTimer')}
      />
      <OptionButton
        icon="reader-outline"
        text={t('player.text')}
        onPress={() => setOpenSheet('transcript')}
      />
      <OptionButton
        icon="stop-outline"
        text={t('player.end')}
        label={t('common.endSession')}
        onPress={endSession}
      />
      {openSheet === 'sound' && <SoundSheet onClose={closeSheet} />}
      {openSheet === 'sleepTimer' && <SleepTimerSheet onClose={closeSheet} />}
      {openSheet === 'transcript' && (
        <TranscriptSheet meditation={meditation} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: radius.full,
  },
});
