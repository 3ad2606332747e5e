import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStreak } from '../../hooks/useProgress';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function StreakButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: streak } = useStreak();
  if (streak === undefined) return null;
  return (
    <Touchable
      label={t('today.streak', { count: streak })}
      onPress={() => router.navigate('/progress')}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Icon name={streak > 0 ? 'flame' : 'flame-outline'} size={18} color="streak" />
      <Text variant="control">{streak}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 13,
    borderRadius: radius.full,
  },
});
