import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openPlayer, usePlaybackControls, usePlaybackState } from '../../hooks/usePlayback';
import { formatClock } from '../../i18n/format';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Thumbnail } from '../artwork/Thumbnail';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function describeSession(t, { phase, meditation, positionSec, sleepRemainingMin }) {
  if (sleepRemainingMin) return t('player.sleepTimer.remaining', { count: sleepRemainingMin });
  if (phase === 'ended') return t('player.mini.ended');
  if (phase === 'failed') return t('player.mini.failed');
  return t('player.mini.remaining', { time: formatClock(meditation.durationSec - positionSec) });
}

export function MiniPlayer() {
  const { t } = useTranslation();
  const { colors, isCompact } = useTheme();
  const meditation = usePlaybackState((state) => state.meditation);
  const isEnded = usePlaybackState((state) => state.phase === 'ended');
  const status = usePlaybackState((state) => state.meditation && describeSession(t, state));
  const { isActive, togglePlaying, stopSession, closeSession } = usePlaybackControls();
  if (!meditation) return null;

  function stopAndRate() {
    if (stopSession()) openPlayer(meditation.id);
  }

  return (
    <View style={[styles.player, { backgroundColor: colors.inverseSurface }]}>
      <Touchable
        label={t('player.mini.open', { title: meditation.title })}
        onPress={() => openPlayer(meditation.id)}
        style={styles.summary}
      >
        {!isCompact && (
          <Thumbnail theme={meditation.theme} seed={meditation.id} size={40} borderRadius={12} />
        )}
        <View style={styles.texts}>
          <Text variant="control" color="onBrand" numberOfLines={1}>
            {meditation.title}
          </Text>
          <Text variant="caption" color="onBrand" numberOfLines={1}>
            {status}
          </Text>
        </View>
      </Touchable>
      {!isEnded && (
        <IconButton
          icon={isActive ? 'pause' : 'play'}
          variant="plainOnArtwork"
          label={t(isActive ? 'common.pause' : 'player.play')}
          onPress={togglePlaying}
        />
      )}
      <IconButton
        icon="close"
        variant="plainOnArtwork"
        label={t(isEnded ? 'player.mini.close' : 'common.endSession')}
        onPress={isEnded ? closeSession : stopAndRate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    marginVertical: 6,
    paddingRight: spacing.xs,
    borderRadius: radius.medium,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  texts: { flex: 1, paddingLeft: 2 },
});
