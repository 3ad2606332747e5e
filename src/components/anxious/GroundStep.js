import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '../ChoiceCard';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';

const SENSES = [
  { name: 'see', count: 5, icon: 'eye-outline' },
  { name: 'touch', count: 4, icon: 'hand-left-outline' },
  { name: 'hear', count: 3, icon: 'ear-outline' },
  { name: 'smell', count: 2, icon: 'flower-outline' },
  { name: 'taste', count: 1, icon: 'cafe-outline' },
];

export function GroundStep() {
  const { t } = useTranslation();
  const [isCheckedByName, setIsCheckedByName] = useState({});
  return SENSES.map(({ name, count, icon }) => (
    <ChoiceCard
      key={name}
      role="checkbox"
      label={`${count} ${t(`anxious.ground.senses.${name}`)}`}
      isSelected={isCheckedByName[name] === true}
      leading={<IconBadge icon={icon} />}
      onPress={() => setIsCheckedByName((current) => ({ ...current, [name]: !current[name] }))}
    >
      <Text color="heading">
        <Text variant="bodyStrong">{count}</Text> {t(`anxious.ground.senses.${name}`)}
      </Text>
    </ChoiceCard>
  ));
}
