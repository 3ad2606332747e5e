import { StyleSheet, View } from 'react-native';

import { formatCitation } from '../i18n/format';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

export function ScriptureQuote({ text, reference, translation }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.quote, { backgroundColor: colors.tintedSurface }]}>
      <Text selectable variant="reading" color="heading">
        {text}
      </Text>
      <Text variant="captionStrong" color="accent">
        {formatCitation(reference, translation)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.medium },
});
