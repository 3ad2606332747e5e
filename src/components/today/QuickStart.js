import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLengthMinutes } from '../../domain/meditations';
import { useStartMeditation } from '../../hooks/usePlayback';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/metrics';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { Text } from '../Text';

function QuickStartChip({ icon, label, onPress }) {
  return (
    <Card label={label} onPress={onPress} style={styles.chip}>
      <Icon name={icon} />
      <Text variant="control" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

export function QuickStart({ meditation }) {
  const { t } = useTranslation();
  const { breathingPatternId } = useSettings();
  const startMeditation = useStartMeditation();
  return (
    <Section title={t('today.quickStart')}>
      <ButtonRow>
        <QuickStartChip
          icon="leaf-outline"
          label={t('today.quickBreath')}
          onPress={() =>
            router.navigate(`/breathe/session?pattern=${breathingPatternId}&minutes=1`)
          }
        />
        {meditation && (
          <QuickStartChip
            icon="play-circle-outline"
            label={t('today.quickMeditation', { minutes: getLengthMinutes(meditation) })}
            onPress={() => startMeditation(meditation.id)}
          />
        )}
      </ButtonRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
