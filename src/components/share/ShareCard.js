import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { formatPassage } from '../../i18n/format';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/typography';
import { ArtworkFill } from '../artwork/ArtworkFill';

/** The card is designed at this width, and every length scales with `width`. */
const DESIGN_WIDTH = 360;
const LANDSCAPE_HEIGHT = 156;

function getFontSize(text) {
  if (text.length <= 110) return 23;
  if (text.length <= 220) return 19;
  if (text.length <= 420) return 16;
  return 14;
}

/** The shared image. It ignores the text size settings, and grows taller for a long passage. */
export function ShareCard({ content, theme, width, ref }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = width / DESIGN_WIDTH;

  const renderLine = (text, fontFamily, fontSize) => (
    <NativeText
      allowFontScaling={false}
      style={[
        styles.line,
        { fontFamily, fontSize: fontSize * unit, lineHeight: fontSize * unit * 1.42 },
        { color: colors.onBrand },
      ]}
    >
      {text}
    </NativeText>
  );

  return (
    <View ref={ref} collapsable={false} style={{ width, minHeight: width * 1.1 }}>
      <ArtworkFill
        theme={theme}
        seed={content.caption}
        landscapeHeight={LANDSCAPE_HEIGHT * unit}
        waterHeight={68 * unit}
      />
      <View style={[styles.texts, { gap: 12 * unit, padding: 28 * unit, paddingBottom: 0 }]}>
        {content.heading && renderLine(content.heading, fontFamilies.serifSemibold, 24)}
        {renderLine(formatPassage(content.text), fontFamilies.serif, getFontSize(content.text))}
        {renderLine(content.caption, fontFamilies.sansSemibold, 13)}
      </View>
      <View style={[styles.signature, { height: LANDSCAPE_HEIGHT * unit, padding: 10 * unit }]}>
        {renderLine(t('appName'), fontFamilies.serifSemibold, 14)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, justifyContent: 'center' },
  line: { textAlign: 'center' },
  signature: { justifyContent: 'flex-end' },
});
