import { JournalList } from '../../src/components/journal/JournalList';
import { JournalLockGate } from '../../src/components/journal/JournalLockGate';

export default function JournalScreen() {
  return (
    <JournalLockGate isTab>
      <JournalList />
    </JournalLockGate>
  );
}
