import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaybackControls, usePlaybackState } from '../../hooks/usePlayback';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';
import { Touchable } from '../Touchable';

const BUTTON_SIZE = 78;

/** The glowing play button, inside the session's progress ring. */
export function PlayButton({ durationSec }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const positionSec = usePlaybackState((state) => Math.floor(state.positionSec));
  const { isActive, togglePlaying } = usePlaybackControls();
  return (
    <ProgressRing size={104} strokeWidth={4} progress={positionSec / durationSec}>
      <Touchable
        label={t(isActive ? 'common.pause' : 'player.play')}
        onPress={() => togglePlaying()}
        style={[
          styles.button,
          { backgroundColor: colors.onBrand, boxShadow: `0 0 36px ${colors.glow}` },
        ]}
      >
        <Icon
          name={isActive ? 'pause' : 'play'}
          size={34}
          color="onLight"
          style={!isActive && styles.playIcon}
        />
      </Touchable>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  // A triangle looks centered slightly to the right of its bounding box's center.
  playIcon: { marginLeft: 4 },
});
