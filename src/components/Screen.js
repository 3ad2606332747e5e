import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { FocusedStatusBar } from './FocusedStatusBar';
import { GradientFill } from './GradientFill';

/**
 * The frame of a screen: background, safe areas, a fixed `header`, scrolling content, and a
 * `footer` that stays above the keyboard. With large text the footer scrolls with the content,
 * unless `avoidsKeyboard` is set.
 *
 * Set `isScrollable={false}` when the content is a `CardList`, and `isTab` when the tab bar provides
 * the bottom inset.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  avoidsKeyboard = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { isCompact } = useTheme();
  const bottomInset = isTab ? 0 : insets.bottom;
  const isFooterInline = isCompact && isScrollable && !avoidsKeyboard;
  const hasFixedFooter = Boolean(footer) && !isFooterInline;
  // Without a fixed footer, content scrolls under the home indicator and ends above it.
  const contentStyle = { paddingBottom: spacing.xl + (hasFixedFooter ? 0 : bottomInset) };

  return (
    <View style={styles.fill}>
      <GradientFill gradient="backgroundGradient" />
      <FocusedStatusBar />
      <KeyboardAvoidingView
        enabled={avoidsKeyboard}
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={[styles.fill, { paddingTop: insets.top }]}>
          {header}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, contentStyle]}
            >
              {children}
              {footer && isFooterInline && <View style={styles.inlineFooter}>{footer}</View>}
            </ScrollView>
          ) : (
            children
          )}
          {hasFixedFooter && (
            <View style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto' },
});
