import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useDayPart, useToday } from '../../hooks/useLifecycle';
import { formatLocalDate } from '../../i18n/format';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../IconButton';
import { TabHeader } from '../TabHeader';
import { StreakButton } from './StreakButton';

const LONGEST_GREETING_WIDTH = 215;
/** The screen's margins, the streak and the settings button. */
const RESERVED_WIDTH = 178;

export function TodayHeader() {
  const { t } = useTranslation();
  const { isCompact, textScale, fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const today = useToday();
  const dayPart = useDayPart();
  // On a narrow phone the greeting shrinks to stay beside the buttons. Larger text still enlarges
  // it, and moves them below it.
  const fitScale = Math.min(1, (width - RESERVED_WIDTH) / LONGEST_GREETING_WIDTH);

  return (
    <TabHeader
      overline={formatLocalDate(today, 'weekday')}
      title={t(`today.greeting.${dayPart}`)}
      titleMaxScale={isCompact ? undefined : fitScale * textScale * fontScale}
    >
      <StreakButton />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </TabHeader>
  );
}
