import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getArtworkTheme, getReadingMinutes, splitParagraphs } from '../../domain/devotional';
import { formatCitation, formatLocalDate } from '../../i18n/format';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Artwork } from '../artwork/Artwork';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { Icon } from '../Icon';
import { NavigationHeader } from '../NavigationHeader';
import { ScriptureQuote } from '../ScriptureQuote';
import { Section } from '../Section';
import { ShareButton } from '../share/ShareButton';
import { Text } from '../Text';
import { DevotionalActions } from './DevotionalActions';

const ARTWORK_HEIGHT = 170;
const VISIBLE_LANDSCAPE_HEIGHT = 82;
const PAGE_MARGIN = 24;

/** The page scrolls over fixed artwork, up to the navigation header. */
export function DevotionalReader({ devotional }) {
  const { t } = useTranslation();
  const { colors, isCompact } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { id, date, title, passageRef, passageText, translation } = devotional;
  const theme = getArtworkTheme(devotional.date);
  const surfaceStyle = { backgroundColor: colors.surface };
  const readingTime = t('devotional.readingTime', { count: getReadingMinutes(devotional) });
  const caption = formatCitation(passageRef, translation);
  const actions = <DevotionalActions devotional={devotional} />;

  return (
    <View
      style={[
        styles.screen,
        surfaceStyle,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <FocusedStatusBar isOnArtwork />
      <View style={styles.artwork}>
        <Artwork
          theme={theme}
          seed={id}
          width={width}
          height={insets.top + ARTWORK_HEIGHT}
          scale={280}
          waterHeight={58}
        />
      </View>
      <NavigationHeader buttonVariant="onArtwork">
        <ShareButton
          kind="devotional"
          variant="onArtwork"
          content={{ heading: title, text: passageText, caption, theme }}
        />
      </NavigationHeader>
      <ScrollView style={styles.roundedTop} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.page, styles.roundedTop, surfaceStyle]}>
          <View style={styles.titles}>
            <Text variant="label">{`${formatLocalDate(date, 'monthDay')} · ${readingTime}`}</Text>
            <Text variant="title">{title}</Text>
          </View>
          <ScriptureQuote text={passageText} reference={passageRef} translation={translation} />
          {splitParagraphs(devotional.reflection).map((paragraph, index) => (
            <Text key={index} selectable variant="reading">
              {paragraph}
            </Text>
          ))}
          <Section title={t('devotional.actionStep')}>
            <View style={styles.actionStep}>
              <Icon name="footsteps-outline" />
              <Text style={styles.actionText}>{devotional.actionStep}</Text>
            </View>
          </Section>
          {isCompact && actions}
        </View>
      </ScrollView>
      {!isCompact && (
        <View style={[styles.footer, { borderColor: colors.divider }]}>{actions}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  artwork: { position: 'absolute', top: 0 },
  roundedTop: { borderTopLeftRadius: radius.large, borderTopRightRadius: radius.large },
  scrollContent: { flexGrow: 1, paddingTop: VISIBLE_LANDSCAPE_HEIGHT },
  page: { flexGrow: 1, gap: spacing.lg, padding: PAGE_MARGIN },
  titles: { gap: 6 },
  actionStep: { flexDirection: 'row', gap: spacing.md },
  actionText: { flex: 1 },
  footer: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md, borderTopWidth: 1 },
});
