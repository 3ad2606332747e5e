import { useTranslation } from 'react-i18next';
import Svg, { Polyline } from 'react-native-svg';

import { getCycleSec, PHASE_NAMES } from '../../domain/breathing';
import { formatPatternTiming } from '../../i18n/format';
import { useTheme } from '../../theme/ThemeProvider';
import { ChoiceCard } from '../ChoiceCard';
import { Text } from '../Text';

const CURVE = { width: 66, height: 30, padding: 2 };

/** The lungs' fullness over one cycle, as SVG points. */
function getCurvePoints(pattern) {
  const { width, height, padding } = CURVE;
  const points = [`${padding},${height - padding}`];
  let elapsedSec = 0;
  for (const name of PHASE_NAMES) {
    elapsedSec += pattern[name];
    const x = padding + (elapsedSec / getCycleSec(pattern)) * (width - 2 * padding);
    const isFull = name === 'inhale' || name === 'hold1';
    points.push(`${x},${isFull ? padding : height - padding}`);
  }
  return points.join(' ');
}

export function PatternCard({ pattern, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const timing = formatPatternTiming(pattern);
  const curve = (
    <Svg aria-hidden width={CURVE.width} height={CURVE.height}>
      <Polyline
        points={getCurvePoints(pattern)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
  return (
    <ChoiceCard
      label={`${pattern.name} ${timing}`}
      isSelected={isSelected}
      leading={curve}
      onPress={onPress}
    >
      <Text variant="bodyStrong">
        {pattern.name} <Text variant="caption">{timing}</Text>
      </Text>
      <Text variant="caption">
        {t([`breathing.descriptions.${pattern.id}`, 'breathing.descriptions.other'])}
      </Text>
    </ChoiceCard>
  );
}
