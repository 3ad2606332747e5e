import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { BUTTON_HEIGHT, radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** A single-line input with its `label` above and its `errorMessage` below. */
export function TextField({ label, errorMessage, style, ...inputProps }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.outline;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextInput
        label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : idleBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {errorMessage && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radius.small,
  },
});
