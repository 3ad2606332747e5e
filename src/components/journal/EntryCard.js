import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Card } from '../Card';
import { Text } from '../Text';

const EXCERPT_LENGTH = 240;

/** An entry or a draft. With `onPress` the card opens it; `children` follow its tags. */
export function EntryCard({ entry, heading, headingColor, onPress, children }) {
  const { colors } = useTheme();
  const excerpt = [...entry.body.trim()].slice(0, EXCERPT_LENGTH).join('').replace(/\s+/g, ' ');
  const label = [heading, entry.promptText, excerpt, ...entry.tags].filter(Boolean).join(', ');
  return (
    <Card style={styles.card} {...(onPress && { label, onPress })}>
      <Text variant="captionStrong" color={headingColor}>
        {heading}
      </Text>
      {entry.promptText && (
        <Text variant="control" numberOfLines={2}>
          {entry.promptText}
        </Text>
      )}
      <Text variant="excerpt" numberOfLines={3}>
        {excerpt}
      </Text>
      {entry.tags.length > 0 && (
        <View style={styles.tags}>
          {entry.tags.map((tag) => (
            <View key={tag} style={[styles.tag, { backgroundColor: colors.tintedSurface }]}>
              <Text variant="captionStrong" color="accent">
                {tag}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.small },
});
