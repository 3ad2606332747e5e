import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MAX_MINUTES, MIN_MINUTES, planSession } from '../../domain/breathing';
import { formatClock } from '../../i18n/format';
import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function LengthStepper({ pattern, minutes, onChange }) {
  const { t } = useTranslation();
  const { cycleCount, totalSec } = planSession(pattern, minutes);

  function changeMinutes(count) {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t('common.minutes', { count }));
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('breathing.shorter')}
        disabled={minutes <= MIN_MINUTES}
        onPress={() => changeMinutes(minutes - 1)}
      />
      <View accessible style={styles.texts}>
        <Text variant="figure" align="center">
          {t('common.minutes', { count: minutes })}
        </Text>
        <Text variant="caption" align="center">
          {`${t('breathing.breaths', { count: cycleCount })} · ${formatClock(totalSec)}`}
        </Text>
      </View>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('breathing.longer')}
        disabled={minutes >= MAX_MINUTES}
        onPress={() => changeMinutes(minutes + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 10 },
  texts: { flex: 1 },
});
