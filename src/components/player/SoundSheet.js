import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BACKGROUND_SOUNDS, useSoundSettings } from '../../hooks/usePlayback';
import { useSettings } from '../../hooks/useSettings';
import { TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { BottomSheet } from '../BottomSheet';
import { Chip, ChipGroup } from '../Chip';
import { Section, SectionLabel } from '../Section';
import { Text } from '../Text';

const SOUND_ICONS = {
  none: 'volume-mute-outline',
  brook: 'water-outline',
  rain: 'rainy-outline',
  waves: 'boat-outline',
  pad: 'musical-notes-outline',
};

function VolumeSlider({ label, settingName }) {
  const { colors } = useTheme();
  const volume = useSettings()[settingName];
  const { previewSound, saveSound } = useSoundSettings();
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(volume * 100)}
        tapToSeek
        step={5}
        maximumValue={100}
        value={volume * 100}
        onValueChange={(percent) => previewSound({ [settingName]: percent / 100 })}
        onSlidingComplete={(percent) => saveSound({ [settingName]: percent / 100 })}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

export function SoundSheet({ onClose }) {
  const { t } = useTranslation();
  const { backgroundSound } = useSettings();
  const { saveSound } = useSoundSettings();
  return (
    <BottomSheet title={t('player.sound.title')} onClose={onClose}>
      <Section title={t('player.sound.background')}>
        <ChipGroup label={t('player.sound.background')}>
          {[null, ...BACKGROUND_SOUNDS].map((name) => (
            <Chip
              key={name}
              label={t(`player.sound.names.${name ?? 'none'}`)}
              icon={SOUND_ICONS[name ?? 'none']}
              background="tintedSurface"
              isSelected={name === backgroundSound}
              onPress={() => saveSound({ backgroundSound: name })}
            />
          ))}
        </ChipGroup>
      </Section>
      <VolumeSlider label={t('player.sound.backgroundVolume')} settingName="backgroundVolume" />
      <VolumeSlider label={t('player.sound.voiceVolume')} settingName="voiceVolume" />
      <Text variant="caption">{t('player.sound.readAlong')}</Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
