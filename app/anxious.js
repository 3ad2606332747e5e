import { useLocalSearchParams } from 'expo-router';

import { AnxiousMoment } from '../src/components/anxious/AnxiousMoment';

export default function AnxiousScreen() {
  const { openedAt } = useLocalSearchParams();
  return <AnxiousMoment key={openedAt} />;
}
