'use no memo';

import { PixelRatio } from 'react-native';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { WIDGET_LINKS } from '../domain/widgetVerses';
import { i18n } from '../i18n';
import { radius, spacing, TOUCH_TARGET } from '../theme/metrics';
import { fitVerseText } from './fitVerseText';
import { WidgetButton } from './WidgetButton';
import { widgetColors, widgetFonts, widgetGradients } from './widgetTheme';

const HORIZONTAL_PADDING = 14;
const VERTICAL_PADDING = 10;
const REFERENCE_HEIGHT = 22;

function formatDatedReference({ reference, dateLabel, isFallback }) {
  return isFallback ? i18n.t('widgets.datedReference', { reference, date: dateLabel }) : reference;
}

export function MediumVerseWidget({ verse, scheme, width, height }) {
  const text = verse?.text ?? i18n.t('widgets.emptyMedium');
  const reference = verse && formatDatedReference(verse);
  const fontScale = PixelRatio.getFontScale();
  const { fontSize, lineHeight, maxLines } = fitVerseText(text, {
    width: width - 2 * HORIZONTAL_PADDING,
    height: height - 2 * VERTICAL_PADDING - TOUCH_TARGET - REFERENCE_HEIGHT * fontScale,
    fontScale,
  });

  return (
    <FlexWidget
      accessibilityLabel={reference ? `${text} ${reference}` : text}
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_LINKS.today }}
      style={{ ...styles.card, backgroundGradient: widgetGradients[scheme] }}
    >
      <FlexWidget style={styles.texts}>
        <TextWidget
          text={text}
          maxLines={maxLines}
          truncate="END"
          style={{ ...styles.verse, fontSize, lineHeight }}
        />
        {reference && <TextWidget text={reference} maxLines={1} style={styles.reference} />}
      </FlexWidget>
      <FlexWidget style={styles.buttons}>
        <WidgetButton label={i18n.t('widgets.breathe')} icon="leaf" uri={WIDGET_LINKS.breathe} />
        <WidgetButton label={i18n.t('widgets.anxious')} icon="drop" uri={WIDGET_LINKS.anxious} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radius.medium,
  },
  texts: { width: 'match_parent', height: 0, flex: 1, justifyContent: 'center' },
  verse: { color: widgetColors.text, fontFamily: widgetFonts.verse },
  reference: {
    color: widgetColors.text,
    fontFamily: widgetFonts.label,
    fontSize: 12,
    marginTop: 2,
  },
  buttons: { width: 'match_parent', flexDirection: 'row', flexGap: spacing.sm },
};
