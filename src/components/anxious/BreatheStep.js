import { useTranslation } from 'react-i18next';

import { CALM_PATTERN, planSession } from '../../domain/breathing';
import { useTimedStep } from '../../hooks/useAnxiousVisit';
import { BreathingGuide } from '../breathing/BreathingGuide';

const { totalSec } = planSession(CALM_PATTERN, 1);

export function BreatheStep({ onFinish }) {
  const { t } = useTranslation();
  const clock = useTimedStep(totalSec, onFinish);
  const prayer = { inhale: t('anxious.breathe.inhale'), exhale: t('anxious.breathe.exhale') };
  return <BreathingGuide pattern={CALM_PATTERN} clock={clock} prayer={prayer} />;
}
