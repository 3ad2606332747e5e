import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { getTextProps } from '../theme/typography';

/** `variant` names a style in `theme/typography`, and `color` a token in `theme/colors`. */
export function Text({ variant = 'body', color, maxScale, align, style, ...props }) {
  const textProps = getTextProps(variant, useTheme(), { color, maxScale });
  return (
    <NativeText
      role={variant === 'title' ? 'heading' : undefined}
      {...textProps}
      style={[textProps.style, { textAlign: align }, style]}
      {...props}
    />
  );
}
