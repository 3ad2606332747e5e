import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CALM_PATTERN, PHASE_NAMES } from '../../domain/breathing';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { formatPatternTiming } from '../../i18n/format';
import { Button } from '../Button';
import { RowCard, SwitchRow } from '../ListRow';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { ShareButton } from '../share/ShareButton';
import { TabHeader } from '../TabHeader';
import { LengthStepper } from './LengthStepper';
import { PatternCard } from './PatternCard';

function createShareContent(t, pattern) {
  const steps = PHASE_NAMES.filter((name) => pattern[name] > 0).map((name) =>
    t(`breathing.share.${name}`, { count: pattern[name] }),
  );
  return {
    heading: t('breathing.share.heading', { name: pattern.name }),
    text: steps.join('\n'),
    caption: t('breathing.share.caption', { timing: formatPatternTiming(pattern) }),
    theme: 'anxiety',
  };
}

export function BreathingSetup({ patterns }) {
  const { t } = useTranslation();
  const { breathingPatternId, sessionLengthMin, hapticsOn, breathPrayerOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const [chosenMinutes, setChosenMinutes] = useState(null);
  const minutes = chosenMinutes ?? sessionLengthMin;
  const pattern = patterns.find(({ id }) => id === breathingPatternId) ?? CALM_PATTERN;

  function beginSession() {
    router.navigate({ pathname: '/breathe/session', params: { pattern: pattern.id, minutes } });
  }

  return (
    <Screen isTab footer={<Button label={t('breathing.begin')} onPress={beginSession} />}>
      <TabHeader title={t('tabs.breathe')}>
        <ShareButton kind="exercise" content={createShareContent(t, pattern)} />
      </TabHeader>
      <Section title={t('breathing.pattern')}>
        {patterns.map((option) => (
          <PatternCard
            key={option.id}
            pattern={option}
            isSelected={option.id === pattern.id}
            onPress={() => updateSettings({ breathingPatternId: option.id })}
          />
        ))}
      </Section>
      <Section title={t('breathing.length')}>
        <LengthStepper pattern={pattern} minutes={minutes} onChange={setChosenMinutes} />
      </Section>
      <RowCard>
        <SwitchRow
          icon="pulse-outline"
          label={t('common.haptics')}
          isOn={hapticsOn}
          onChange={(isOn) => updateSettings({ hapticsOn: isOn })}
        />
        <SwitchRow
          icon="chatbubble-ellipses-outline"
          label={t('breathing.breathPrayer')}
          isOn={breathPrayerOn}
          onChange={(isOn) => updateSettings({ breathPrayerOn: isOn })}
        />
      </RowCard>
    </Screen>
  );
}
