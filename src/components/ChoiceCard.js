import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { SelectionMark } from './SelectionMark';

/** A card that is a radio button or, with `role="checkbox"`, an item of a checklist. */
export function ChoiceCard({ label, role = 'radio', isSelected, leading, onPress, children }) {
  const { colors, isCompact } = useTheme();
  const isOutlined = isSelected && role === 'radio';
  return (
    <Card
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, { borderColor: isOutlined ? colors.accent : colors.surface }]}
    >
      {!isCompact && leading}
      <View style={styles.content}>{children}</View>
      <SelectionMark isSelected={isSelected} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
  },
  content: { flex: 1 },
});
