import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ANXIOUS_STEPS, useAnxiousVisit } from '../../hooks/useAnxiousVisit';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { ScreenIntro } from '../ScreenIntro';
import { BreatheStep } from './BreatheStep';
import { ClosingActions } from './ClosingActions';
import { GroundStep } from './GroundStep';
import { PauseStep } from './PauseStep';
import { PrayStep } from './PrayStep';
import { StepProgress } from './StepProgress';

export function AnxiousMoment() {
  const { t } = useTranslation();
  const visit = useAnxiousVisit();
  const { stage, advanceStep } = visit;
  const isStep = ANXIOUS_STEPS.includes(stage);
  const stepNumber = isStep ? ANXIOUS_STEPS.indexOf(stage) + 1 : ANXIOUS_STEPS.length;
  const texts = { title: t(`anxious.${stage}.title`), message: t(`anxious.${stage}.message`) };
  // The steps replace each other within one screen, which a screen reader does not notice.
  useAnnouncement(texts.title);

  const header = (
    <NavigationHeader
      closeIcon="close"
      closeLabel={t('common.close')}
      center={<StepProgress stepNumber={stepNumber} stepCount={ANXIOUS_STEPS.length} />}
    >
      {isStep && <Button label={t('common.skip')} variant="text" onPress={advanceStep} />}
    </NavigationHeader>
  );

  if (!isStep) {
    return (
      <Screen key={stage} header={header} footer={<ClosingActions visit={visit} />}>
        <MessageState isLarge theme={stage === 'steadier' ? 'morning' : 'anxiety'} {...texts} />
      </Screen>
    );
  }

  const footer = (
    <>
      {(stage === 'pray' || stage === 'ground') && (
        <Button label={t('common.continue')} onPress={advanceStep} />
      )}
      <Button
        label={t('anxious.getHelp')}
        variant="text"
        onPress={() => router.navigate('/help')}
      />
    </>
  );

  return (
    <Screen key={stage} header={header} footer={footer}>
      <ScreenIntro
        overline={t('anxious.step', { number: stepNumber, name: t(`anxious.${stage}.name`) })}
        {...texts}
      />
      {stage === 'pause' && <PauseStep onFinish={advanceStep} />}
      {stage === 'breathe' && <BreatheStep onFinish={advanceStep} />}
      {stage === 'pray' && <PrayStep prayer={visit.prayer} />}
      {stage === 'ground' && <GroundStep />}
    </Screen>
  );
}
