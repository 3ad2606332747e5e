import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `role` is `radio` for one of several, `checkbox` for an independent option, or `button`.
 * `background` is the color token of the unselected chip.
 */
export function Chip({ label, icon, isSelected, role = 'radio', background = 'surface', onPress }) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onAccent' : 'heading';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[isSelected ? 'accent' : background] }]}
    >
      {icon && <Icon name={icon} size={17} color={foreground} />}
      <Text variant="control" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipScroller({ label, children }) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ label, children }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.large,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
