import { StyleSheet, View } from 'react-native';

import { formatCitation, formatPassage } from '../i18n/format';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

const LONG_PASSAGE_LENGTH = 400;

export function ScriptureQuote({ text, reference, translation }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.quote, { backgroundColor: colors.tintedSurface }]}>
      <Text
        selectable
        variant={text.length > LONG_PASSAGE_LENGTH ? 'excerpt' : 'reading'}
        color="heading"
      >
        {formatPassage(text)}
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
