import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BACKGROUND_SOUNDS, useSoundSettings } from '../../hooks/usePlayback';
import { useSettings } from '../../hooks/useSettings';
import { BottomSheet } from '../BottomSheet';
import { Chip, ChipGroup } from '../Chip';
import { Section, SectionLabel } from '../Section';
import { Slider } from '../Slider';
import { Text } from '../Text';

const SOUND_ICONS = {
  none: 'volume-mute-outline',
  brook: 'water-outline',
  rain: 'rainy-outline',
  waves: 'boat-outline',
  pad: 'musical-notes-outline',
};

function VolumeSlider({ label, settingName }) {
  const volume = useSettings()[settingName];
  const { previewSound, saveSound } = useSoundSettings();
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <Slider
        label={label}
        valueText={`${Math.round(volume * 100)}%`}
        adjustmentStep={10}
        step={5}
        maximumValue={100}
        value={volume * 100}
        onValueChange={(percent) => previewSound({ [settingName]: percent / 100 })}
        onSlidingComplete={(percent) => saveSound({ [settingName]: percent / 100 })}
        color="accent"
        trackColor="outline"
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
