import { StyleSheet, View } from 'react-native';

import { radius, TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

export function IconBadge({ icon }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tintedSurface }]}>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
