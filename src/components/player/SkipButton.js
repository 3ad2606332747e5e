import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaybackControls } from '../../hooks/usePlayback';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SKIP_SEC = 15;

export function SkipButton({ isForward = false }) {
  const { t } = useTranslation();
  const { skipBy } = usePlaybackControls();
  return (
    <Touchable
      label={t(isForward ? 'player.skipForward' : 'player.skipBack', { count: SKIP_SEC })}
      onPress={() => skipBy(isForward ? SKIP_SEC : -SKIP_SEC)}
      style={styles.button}
    >
      <Icon
        name="refresh-outline"
        size={42}
        color="onBrand"
        style={!isForward && styles.mirrored}
      />
      <Text variant="tab" color="onBrand" style={styles.seconds}>
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  seconds: { position: 'absolute', paddingTop: 7 },
});
