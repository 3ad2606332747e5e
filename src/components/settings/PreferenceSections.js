import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SESSION_LENGTHS_MIN } from '../../domain/meditations';
import { COLOR_SCHEMES, TEXT_SCALES } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ListRow, RowCard, SwitchRow } from '../ListRow';
import { Section } from '../Section';
import { OptionRow } from './OptionRow';

export function PracticeSection() {
  const { t } = useTranslation();
  const { hapticsOn } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.practice')}>
      <RowCard>
        <ListRow
          icon="notifications-outline"
          label={t('reminders.title')}
          onPress={() => router.navigate('/reminders')}
        />
        <OptionRow
          icon="timer-outline"
          label={t('settings.sessionLength.title')}
          message={t('settings.sessionLength.message')}
          settingName="sessionLengthMin"
          options={SESSION_LENGTHS_MIN.map((count) => ({
            value: count,
            label: t('common.minutes', { count }),
          }))}
        />
        <SwitchRow
          icon="pulse-outline"
          label={t('common.haptics')}
          isOn={hapticsOn}
          onChange={(isOn) => updateSettings({ hapticsOn: isOn })}
        />
      </RowCard>
    </Section>
  );
}

export function AppearanceSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.appearance')}>
      <RowCard>
        <OptionRow
          icon="contrast-outline"
          label={t('settings.theme.title')}
          settingName="colorScheme"
          options={COLOR_SCHEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        />
        <OptionRow
          icon="text-outline"
          label={t('settings.textSize.title')}
          message={t('settings.textSize.message')}
          settingName="textScale"
          options={Object.entries(TEXT_SCALES).map(([name, value]) => ({
            value,
            label: t(`settings.textSize.${name}`),
          }))}
        />
      </RowCard>
    </Section>
  );
}
