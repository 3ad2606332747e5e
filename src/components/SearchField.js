import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing, TOUCH_TARGET } from '../theme/metrics';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export function SearchField({ label, value, onChangeText, autoFocus }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.field}>
      <Icon name="search-outline" size={20} color="muted" />
      <TextInput
        label={label}
        placeholder={label}
        role="searchbox"
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 0,
    paddingLeft: spacing.lg,
    borderRadius: radius.small,
  },
  input: { flex: 1, minHeight: TOUCH_TARGET + 2 },
});
