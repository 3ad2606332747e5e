import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Artwork } from '../artwork/Artwork';
import { Text } from '../Text';

export function IntroCard({ name, theme, isCurrent }) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { width, height } = useWindowDimensions();
  const artworkHeight = Math.round(height * (isCompact || height < 650 ? 0.36 : 0.55));
  return (
    <View aria-hidden={!isCurrent} style={{ width }}>
      <View style={[styles.artwork, { height: artworkHeight }]}>
        <Artwork
          theme={theme}
          seed={name}
          width={width}
          height={artworkHeight}
          waterHeight={artworkHeight * 0.27}
        />
      </View>
      <ScrollView tabIndex={isCurrent ? 0 : -1} contentContainerStyle={styles.texts}>
        <Text variant="title" align="center">
          {t(`onboarding.cards.${name}.title`)}
        </Text>
        <Text align="center">{t(`onboarding.cards.${name}.message`)}</Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.large,
    borderBottomRightRadius: radius.large,
  },
  texts: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
});
