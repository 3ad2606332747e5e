import { useLocalSearchParams } from 'expo-router';

import { EditorLoader } from '../../src/components/journal/EditorLoader';
import { JournalLockGate } from '../../src/components/journal/JournalLockGate';

export default function NewEntryScreen() {
  const { promptId } = useLocalSearchParams();
  return (
    <JournalLockGate>
      <EditorLoader promptId={promptId} />
    </JournalLockGate>
  );
}
