import { DeletedEntryList } from '../../src/components/journal/DeletedEntryList';
import { JournalLockGate } from '../../src/components/journal/JournalLockGate';

export default function RecentlyDeletedScreen() {
  return (
    <JournalLockGate>
      <DeletedEntryList />
    </JournalLockGate>
  );
}
