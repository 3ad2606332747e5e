import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCitation, formatReference } from '../../i18n/format';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ArtworkFill } from '../artwork/ArtworkFill';
import { FavoriteButton } from '../FavoriteButton';
import { ShareButton } from '../share/ShareButton';
import { Text } from '../Text';

const SKY_GAP = 70;
const SHORE_HEIGHT = 14;
const MIN_FOOTER_HEIGHT = 48;

/** A verse over artwork. The card grows with its text, and the water with its footer. */
export function VerseCard({ verse, label, theme }) {
  const { shadows } = useTheme();
  const [footerHeight, setFooterHeight] = useState(MIN_FOOTER_HEIGHT);
  const waterHeight = footerHeight + SHORE_HEIGHT;
  const citation = formatCitation(verse.reference, verse.translation);

  return (
    <View style={[styles.card, shadows.raised]}>
      <ArtworkFill
        theme={theme}
        seed={verse.id}
        scale={270}
        waterHeight={waterHeight}
        landscapeHeight={waterHeight + SKY_GAP}
        style={styles.artwork}
      />
      <Text variant="label" color="onBrand" role="heading">
        {label}
      </Text>
      <Text variant="verse" color="onBrand" style={styles.verse}>
        {verse.text}
      </Text>
      <View
        style={styles.footer}
        onLayout={({ nativeEvent }) =>
          setFooterHeight(Math.max(MIN_FOOTER_HEIGHT, nativeEvent.layout.height))
        }
      >
        <Text variant="control" color="onBrand" style={styles.citation}>
          {citation}
        </Text>
        <FavoriteButton
          kind="verse"
          item={verse}
          name={formatReference(verse.reference)}
          variant="plainOnArtwork"
        />
        <ShareButton
          kind="verse"
          variant="plainOnArtwork"
          content={{ text: verse.text, caption: citation, theme }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl, borderRadius: radius.large },
  artwork: { borderRadius: radius.large },
  verse: { marginTop: 10, marginBottom: SKY_GAP + SHORE_HEIGHT },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    paddingBottom: spacing.xs,
  },
  citation: { flex: 1 },
});
