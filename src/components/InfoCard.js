import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** A titled paragraph with an icon. With `onPress` it is a control, and `accessory` ends it. */
export function InfoCard({ icon, title, message, isBrief = false, accessory, onPress }) {
  const { isCompact } = useTheme();
  const controlProps = onPress && { label: `${title}, ${message}`, onPress: () => onPress() };
  return (
    <Card style={[styles.card, isBrief && styles.briefCard]} {...controlProps}>
      {!isCompact && <IconBadge icon={icon} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant={isBrief ? 'caption' : 'body'}>{message}</Text>
      </View>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  briefCard: { alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
