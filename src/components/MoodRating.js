import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MOOD_RATINGS } from '../domain/sessionLog';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MOOD_ICONS = {
  1: 'thunderstorm-outline',
  2: 'rainy-outline',
  3: 'cloudy-outline',
  4: 'partly-sunny-outline',
  5: 'sunny-outline',
};

export function MoodRating({ mood, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" align="center">
        {t('mood.question')}
      </Text>
      <View role="radiogroup" aria-label={t('mood.question')} style={styles.options}>
        {MOOD_RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            label={t('mood.option', { rating, name: t(`mood.names.${rating}`) })}
            aria-checked={rating === mood}
            onPress={() => onChange(rating)}
            style={[
              styles.option,
              { backgroundColor: rating === mood ? colors.accent : colors.tintedSurface },
            ]}
          >
            <Icon
              name={MOOD_ICONS[rating]}
              size={24}
              color={rating === mood ? 'onAccent' : 'accent'}
            />
            <Text variant="cell" color={rating === mood ? 'onAccent' : 'heading'}>
              {rating}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="caption" align="center">
        {mood ? t(`mood.names.${mood}`) : t('mood.scale')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: spacing.md },
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radius.small,
  },
});
