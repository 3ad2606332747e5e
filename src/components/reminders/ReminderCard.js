import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '../../i18n/format';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Thumbnail } from '../artwork/Thumbnail';
import { Card } from '../Card';
import { SwitchIndicator } from '../SwitchIndicator';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ReminderTimePicker, toReferenceDate } from './ReminderTimePicker';

const THEMES_BY_SLOT = { morning: 'morning', afternoon: 'general', evening: 'sleep' };

/** `onChange` receives the slot and the changed fields. */
export function ReminderCard({ reminder, onChange }) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const { slot, time, enabled } = reminder;
  const name = t(`reminders.slots.${slot}`);
  const timeText = formatTime(toReferenceDate(time));

  return (
    <Card style={styles.card}>
      <Touchable
        label={t('reminders.timeButton', { name, time: timeText })}
        onPress={() => setIsPicking(true)}
        style={styles.time}
      >
        {!isCompact && <Thumbnail theme={THEMES_BY_SLOT[slot]} seed={slot} size={68} />}
        <View style={styles.texts}>
          <Text variant="captionStrong">{name}</Text>
          <Text variant="figure" color={enabled ? 'heading' : 'muted'}>
            {timeText}
          </Text>
        </View>
      </Touchable>
      <Touchable
        role="switch"
        label={t(`reminders.switches.${slot}`)}
        aria-checked={enabled}
        onPress={() => onChange(slot, { enabled: !enabled })}
        style={styles.switch}
      >
        <SwitchIndicator isOn={enabled} />
      </Touchable>
      {isPicking && (
        <ReminderTimePicker
          slot={slot}
          time={time}
          onSelect={(nextTime) => onChange(slot, { time: nextTime })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  time: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1 },
  switch: { justifyContent: 'center', paddingRight: spacing.lg },
});
