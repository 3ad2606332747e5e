import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addToMonth, getMonth, listMonthWeeks } from '../../domain/calendar';
import { useToday } from '../../hooks/useLifecycle';
import { usePracticeDates } from '../../hooks/useProgress';
import { formatLocalDate } from '../../i18n/format';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

function Day({ date, isPracticed, isToday }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fillColor = isToday ? colors.accent : colors.secondaryButton;
  const dateText = formatLocalDate(date, 'monthDay');
  return (
    <View
      accessible
      role="img"
      aria-label={isPracticed ? t('progress.practiced', { date: dateText }) : dateText}
      style={[
        styles.day,
        isPracticed && { backgroundColor: fillColor },
        { borderColor: isToday ? colors.accent : colors.transparent },
      ]}
    >
      <Text variant="cell" color={isToday && isPracticed ? 'onAccent' : 'heading'}>
        {formatLocalDate(date, 'day')}
      </Text>
    </View>
  );
}

export function PracticeCalendar() {
  const { t } = useTranslation();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addToMonth(getMonth(today), monthOffset);
  const { data: practiceDates = [] } = usePracticeDates(month);
  const weeks = listMonthWeeks(month);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('progress.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text variant="bodyStrong" role="heading" align="center" style={styles.month}>
          {formatLocalDate(`${month}-01`, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('progress.nextMonth')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {/* The second week of a month is always whole. */}
        {weeks[1].map((date) => (
          <Text key={date} variant="cell" color="muted" align="center" style={styles.weekday}>
            {formatLocalDate(date, 'weekdayLetter')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date && (
                <Day
                  date={date}
                  isPracticed={practiceDates.includes(date)}
                  isToday={date === today}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3, padding: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  weekday: { flex: 1, marginBottom: spacing.xs },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: 33,
    height: 33,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.full,
  },
});
