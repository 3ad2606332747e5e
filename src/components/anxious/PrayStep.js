import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { ScriptureQuote } from '../ScriptureQuote';
import { Text } from '../Text';

export function PrayStep({ prayer }) {
  return (
    <Card style={styles.card}>
      <Text variant="heading">{prayer.title}</Text>
      <Text variant="reading">{prayer.prayer}</Text>
      <ScriptureQuote
        text={prayer.text}
        reference={prayer.reference}
        translation={prayer.translation}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
});
