import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './Text';

export function SectionLabel({ children }) {
  return (
    <Text variant="label" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  label: { marginTop: spacing.sm },
});
