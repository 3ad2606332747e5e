import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Artwork } from '../artwork/Artwork';
import { Text } from '../Text';

/** The part of the screen's height that the artwork takes. Large text and short screens need more room. */
function getArtworkHeightRatio(screenHeight, isCompact) {
  if (isCompact) return 0.2;
  return screenHeight < 650 ? 0.38 : 0.55;
}

export function IntroCard({ name, theme, isCurrent }) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { width, height } = useWindowDimensions();
  const artworkHeight = Math.round(height * getArtworkHeightRatio(height, isCompact));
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
      <ScrollView contentContainerStyle={[styles.texts, isCompact && styles.compactTexts]}>
        <Text variant="title" align="center">
          {t(`onboarding.cards.${name}.title`)}
        </Text>
        <Text align="center" maxScale={1.5} style={styles.message}>
          {t(`onboarding.cards.${name}.message`)}
        </Text>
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
  compactTexts: { gap: spacing.xs, paddingTop: spacing.md },
  message: { paddingHorizontal: spacing.sm },
  texts: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
});
