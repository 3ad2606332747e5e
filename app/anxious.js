import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BreatheStep } from '../src/components/anxious/BreatheStep';
import { ClosingActions } from '../src/components/anxious/ClosingActions';
import { GroundStep } from '../src/components/anxious/GroundStep';
import { PauseStep } from '../src/components/anxious/PauseStep';
import { PrayStep } from '../src/components/anxious/PrayStep';
import { StepProgress } from '../src/components/anxious/StepProgress';
import { Button } from '../src/components/Button';
import { MessageState } from '../src/components/MessageState';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { Screen } from '../src/components/Screen';
import { ScreenIntro } from '../src/components/ScreenIntro';
import { useAnnouncement } from '../src/hooks/useAnnouncement';
import { ANXIOUS_STEPS, useAnxiousVisit } from '../src/hooks/useAnxiousVisit';

export default function AnxiousScreen() {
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
