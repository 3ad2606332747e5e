import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BODY_LENGTH } from '../../domain/journal';
import { countCharacters } from '../../domain/text';
import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { Text } from '../Text';
import { TextInput } from '../TextInput';

/**
 * Fills the free height and scrolls its own text, which keeps the cursor above the keyboard. It has
 * no `maxLength`, because that would cut a paste silently.
 */
export function BodyField({ body, minHeight, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const length = countCharacters(body);
  const excess = length - MAX_BODY_LENGTH;
  return (
    <Card style={[styles.card, { minHeight }]}>
      <View style={styles.inputArea}>
        <TextInput
          multiline
          variant="reading"
          label={t('journal.editor.body')}
          placeholder={t('journal.editor.placeholder')}
          value={body}
          onChangeText={onChange}
          style={styles.input}
          {...inputProps}
        />
      </View>
      <Text variant="caption" color={excess > 0 ? 'danger' : 'muted'} align="right">
        {excess > 0
          ? t('journal.editor.tooLong', { count: excess, max: MAX_BODY_LENGTH })
          : t('journal.editor.counter', { length, max: MAX_BODY_LENGTH })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, paddingBottom: spacing.md },
  inputArea: { flexGrow: 1 },
  input: { position: 'absolute', inset: 0, padding: 0, textAlignVertical: 'top' },
});
