import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlaybackControls, usePlaybackState } from '../../hooks/usePlayback';
import { formatClock } from '../../i18n/format';
import { Slider } from '../Slider';
import { Text } from '../Text';

export function Scrubber({ durationSec }) {
  const { t } = useTranslation();
  const positionSec = usePlaybackState((state) => Math.floor(state.positionSec));
  const { seekTo } = usePlaybackControls();
  // While the thumb is held, playback must not move it.
  const [drag, setDrag] = useState(null);
  const shownSec = drag?.currentSec ?? positionSec;

  function finishDrag(targetSec) {
    seekTo(targetSec);
    setDrag(null);
  }

  return (
    <View>
      <Slider
        label={t('player.position')}
        valueText={formatClock(shownSec)}
        adjustmentStep={15}
        step={1}
        maximumValue={durationSec}
        value={drag?.startSec ?? positionSec}
        onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
        onValueChange={(currentSec) => setDrag((current) => current && { ...current, currentSec })}
        onSlidingComplete={finishDrag}
        color="onBrand"
        trackColor="onBrandTrack"
      />
      <View aria-hidden style={styles.times}>
        <Text variant="caption" color="onBrand">
          {formatClock(shownSec)}
        </Text>
        <Text variant="caption" color="onBrand">{`−${formatClock(durationSec - shownSec)}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -8,
    pointerEvents: 'none',
  },
});
