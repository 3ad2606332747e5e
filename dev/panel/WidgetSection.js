import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { QueryContent } from '../../src/components/QueryContent';
import { Section } from '../../src/components/Section';
import { Text } from '../../src/components/Text';
import { addLocalDays, toLocalDate } from '../../src/domain/localDate';
import { selectWidgetVerse } from '../../src/domain/widgetVerses';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme/metrics';

function WidgetPreview({ verses }) {
  const [localDate, setLocalDate] = useState(() => toLocalDate(new Date()));
  if (verses.length === 0) return <Text variant="caption">The widgets have no verses yet.</Text>;

  const lastDate = verses.at(-1).date;
  const verse = selectWidgetVerse(verses, localDate);
  return (
    <>
      <Text variant="caption">
        The widgets have {verses.length} verses, up to {lastDate}. On {localDate} they show:
      </Text>
      <Text variant="excerpt">{verse?.text ?? 'No verse.'}</Text>
      {verse && (
        <Text variant="captionStrong">
          {verse.isFallback ? `${verse.reference} · ${verse.dateLabel}` : verse.reference}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label="Next day"
          variant="text"
          onPress={() => setLocalDate(addLocalDays(localDate, 1))}
        />
        <Button
          label="After the last verse"
          variant="text"
          onPress={() => setLocalDate(addLocalDays(lastDate, 1))}
        />
      </View>
    </>
  );
}

export function WidgetSection() {
  const { widgetSync } = useServices();
  const query = useQuery({
    queryKey: ['catalog', 'widgetVerses'],
    queryFn: widgetSync.listWidgetVerses,
  });
  return (
    <Section title="Widgets">
      <QueryContent query={query}>{(verses) => <WidgetPreview verses={verses} />}</QueryContent>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
