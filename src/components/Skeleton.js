import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';

export function SkeletonBlock({ width = '100%', height = 12, borderRadius = radius.small }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.skeleton }} />;
}

/** Presents its placeholder shapes to a screen reader as one "Loading" element. */
export function SkeletonGroup({ children }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {children}
    </View>
  );
}

export function SkeletonCards({ count = 4, hasThumbnail = true }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          {hasThumbnail && <SkeletonBlock width={64} height={64} />}
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="85%" />
            {!hasThumbnail && <SkeletonBlock width="75%" />}
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: 10, paddingVertical: spacing.sm },
});
