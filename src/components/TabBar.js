import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { MiniPlayer } from './player/MiniPlayer';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TAB_ICONS = {
  index: 'sunny',
  library: 'headset',
  breathe: 'leaf',
  journal: 'book',
  progress: 'stats-chart',
};

/** The tabs, with the mini player above them while a meditation is open. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.backgroundGradient[1] }}>
      <MiniPlayer />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            paddingBottom: insets.bottom,
            backgroundColor: colors.surface,
            borderColor: colors.divider,
          },
        ]}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              label={t(`tabs.${name}`)}
              // VoiceOver speaks no role for a tab.
              accessibilityHint={t('tabs.position', {
                number: index + 1,
                total: state.routes.length,
              })}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={`${TAB_ICONS[name]}${isSelected ? '' : '-outline'}`}
                size={24}
                color={color}
              />
              <Text variant="tab" color={color} numberOfLines={1}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: spacing.sm },
});
