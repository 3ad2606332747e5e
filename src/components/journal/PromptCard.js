import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pickRandom } from '../../domain/random';
import { usePrompts } from '../../hooks/useCatalog';
import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow, RowCard } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PromptSheet } from './PromptSheet';

/** The entry's prompt, with controls to choose, shuffle and remove it. */
export function PromptCard({ promptId, promptText, onChange }) {
  const { t } = useTranslation();
  const { data: prompts = [] } = usePrompts();
  const [isChoosing, setIsChoosing] = useState(false);
  const category = prompts.find(({ id }) => id === promptId)?.category;
  const alternatives = prompts.filter(
    (prompt) => prompt.id !== promptId && (!category || prompt.category === category),
  );
  const selectPrompt = (prompt) =>
    onChange({ promptId: prompt?.id ?? null, promptText: prompt?.text ?? null });

  return (
    <>
      {promptText ? (
        <Card style={styles.card}>
          <View style={styles.header}>
            <Text variant="label" style={styles.category}>
              {t(category ? `journal.prompt.labels.${category}` : 'journal.prompt.labels.other')}
            </Text>
            {alternatives.length > 0 && (
              <IconButton
                icon="shuffle"
                variant="plain"
                color="accent"
                label={t('journal.prompt.shuffle')}
                onPress={() => selectPrompt(pickRandom(alternatives))}
              />
            )}
            <IconButton
              icon="close"
              variant="plain"
              label={t('journal.prompt.remove')}
              onPress={() => selectPrompt(null)}
            />
          </View>
          <Touchable
            label={promptText}
            accessibilityHint={t('journal.prompt.choose')}
            onPress={() => setIsChoosing(true)}
          >
            <Text variant="heading">{promptText}</Text>
          </Touchable>
        </Card>
      ) : (
        <RowCard>
          <ListRow
            icon="bulb-outline"
            label={t('journal.prompt.choose')}
            onPress={() => setIsChoosing(true)}
          />
        </RowCard>
      )}
      {isChoosing && (
        <PromptSheet
          prompts={prompts}
          initialCategory={category}
          onSelect={selectPrompt}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  category: { flex: 1 },
});
