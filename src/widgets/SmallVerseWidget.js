'use no memo';

import { FlexWidget, ImageWidget, OverlapWidget, TextWidget } from 'react-native-android-widget';

import { WIDGET_LINKS } from '../domain/widgetVerses';
import { i18n } from '../i18n';
import { radius, spacing } from '../theme/metrics';
import { widgetColors, widgetFonts, widgetLandscapes } from './widgetTheme';

const LANDSCAPE_SIZE = 200;
/** Below this fraction of the height, the sky is too pale for white text. */
const TEXT_HEIGHT_FRACTION = 0.62;

function getHeading(verse) {
  if (!verse) return i18n.t('appName');
  return verse.isFallback ? verse.dateLabel : i18n.t('widgets.today');
}

export function SmallVerseWidget({ verse, scheme, height }) {
  const heading = getHeading(verse);
  const reference = verse?.reference ?? i18n.t('widgets.emptySmall');
  return (
    <OverlapWidget
      accessibilityLabel={`${heading}, ${reference}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_LINKS.today }}
      style={styles.card}
    >
      <ImageWidget
        image={widgetLandscapes[scheme]}
        imageWidth={LANDSCAPE_SIZE}
        imageHeight={LANDSCAPE_SIZE}
        resizeMode="cover"
        style={styles.landscape}
      />
      <FlexWidget style={{ ...styles.texts, height: Math.round(height * TEXT_HEIGHT_FRACTION) }}>
        <TextWidget text={heading.toUpperCase()} maxLines={1} style={styles.heading} />
        <TextWidget text={reference} maxLines={2} style={styles.reference} />
      </FlexWidget>
    </OverlapWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: radius.medium,
    overflow: 'hidden',
  },
  landscape: { width: 'match_parent', height: 'match_parent' },
  texts: { width: 'match_parent', paddingTop: spacing.md, paddingHorizontal: 14 },
  heading: {
    color: widgetColors.text,
    fontFamily: widgetFonts.label,
    fontSize: 11,
    letterSpacing: 0.8,
  },
  reference: {
    // Android shrinks text to fit only in a view whose size does not depend on that text.
    width: 'match_parent',
    height: 'match_parent',
    adjustsFontSizeToFit: true,
    color: widgetColors.text,
    fontFamily: widgetFonts.reference,
    fontSize: 21,
  },
};
