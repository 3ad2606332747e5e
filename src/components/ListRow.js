import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { Icon } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Stacks rows with dividers between them. */
export function RowGroup({ children, ...props }) {
  const { colors } = useTheme();
  return (
    <View {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divided, { borderColor: colors.divider }]}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function RowCard({ children }) {
  return (
    <Card style={styles.card}>
      <RowGroup>{children}</RowGroup>
    </Card>
  );
}

/** A pressable row. It ends in a chevron unless `accessory` is given. */
export function ListRow({
  icon,
  label,
  description,
  value,
  accessory = <Icon name="chevron-forward" size={18} color="muted" />,
  isDestructive = false,
  onPress,
  ...props
}) {
  const { isCompact } = useTheme();
  const valueText = value && <Text variant="caption">{value}</Text>;
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.row}
      {...props}
    >
      {icon && !isCompact && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'heading'}>{label}</Text>
        {description && <Text variant="caption">{description}</Text>}
        {isCompact && valueText}
      </View>
      {!isCompact && valueText}
      {accessory}
    </Touchable>
  );
}

/** A row whose whole area is a switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  divided: { borderTopWidth: 1 },
  row: {
    minHeight: 53,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
