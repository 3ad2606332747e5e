import { useLocalSearchParams } from 'expo-router';

import { EditorLoader } from '../../src/components/journal/EditorLoader';
import { JournalLockGate } from '../../src/components/journal/JournalLockGate';

export default function EntryScreen() {
  const { id } = useLocalSearchParams();
  return (
    <JournalLockGate>
      <EditorLoader id={id} />
    </JournalLockGate>
  );
}
