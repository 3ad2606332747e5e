import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCompleteDevotional, useIsDevotionalCompleted } from '../../hooks/useDevotionals';
import { BUTTON_HEIGHT, spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function DevotionalActions({ devotional }) {
  const { t } = useTranslation();
  const isCompleted = useIsDevotionalCompleted(devotional);
  const complete = useCompleteDevotional(devotional);
  useAnnouncement(isCompleted && t('devotional.completed'));
  const params = devotional.promptId ? { promptId: devotional.promptId } : {};

  return (
    <ButtonRow>
      <Button
        label={t('devotional.reflect')}
        icon="create-outline"
        variant="secondary"
        onPress={() => router.navigate({ pathname: '/journal/new', params })}
        style={styles.action}
      />
      {isCompleted ? (
        <View style={[styles.action, styles.completed]}>
          <Icon name="checkmark-circle" size={24} />
          <Text variant="bodyStrong" color="accent">
            {t('devotional.completed')}
          </Text>
        </View>
      ) : (
        <Button
          label={t('devotional.markComplete')}
          icon="checkmark"
          onPress={complete.run}
          style={styles.action}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  completed: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
