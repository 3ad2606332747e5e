import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { getTextProps } from '../theme/typography';

/** A borderless input in the theme's type and colors. `label` is its accessible name. */
export function TextInput({ label, variant = 'body', style, ...props }) {
  const theme = useTheme();
  const textProps = getTextProps(variant, theme, { color: 'heading' });
  return (
    <NativeTextInput
      aria-label={label}
      {...textProps}
      placeholderTextColor={theme.colors.muted}
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.scheme}
      // On iOS, a line height moves the text of a single-line input off its center.
      style={[textProps.style, !props.multiline && styles.singleLine, styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
  singleLine: { lineHeight: undefined },
});
