import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Thumbnail } from './artwork/Thumbnail';
import { Text } from './Text';

/** An empty, error or closing state: artwork, a title, a sentence, and `children` as actions. */
export function MessageState({ theme = 'general', title, message, isLarge = false, children }) {
  const { isCompact } = useTheme();
  const artworkSize = isLarge ? 190 : 128;
  return (
    <View style={styles.container}>
      <Thumbnail
        theme={theme}
        seed={title}
        size={isCompact ? 96 : artworkSize}
        borderRadius={radius.full}
      />
      <View style={styles.texts}>
        <Text variant={isLarge ? 'title' : 'heading'} role="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text align="center" maxScale={1.5}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  texts: { maxWidth: 330, width: '100%', gap: spacing.sm, marginTop: spacing.xs },
});
