import { useStore } from 'zustand';

import { ListRow, RowGroup, SwitchRow } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';
import { Text } from '../../src/components/Text';
import { useServices } from '../../src/hooks/useServices';

function describeContext(context) {
  if (!context) return 'The phone has sent nothing yet.';
  const { patterns, verses, hapticsOn } = context;
  return `The watch holds ${patterns.length} patterns and ${verses.length} verses, with haptics ${hapticsOn ? 'on' : 'off'}.`;
}

function FakeWatchControls({ watch }) {
  const { isConnected, context, outbox } = useStore(watch.store);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="watch-outline"
          label="Watch connected"
          description={`Logs in its outbox: ${outbox.length}`}
          isOn={isConnected}
          onChange={watch.setConnected}
        />
        <ListRow icon="leaf-outline" label="Finish a watch session" onPress={watch.finishSession} />
        <ListRow
          icon="copy-outline"
          label="Deliver every log again"
          onPress={watch.resendAllLogs}
        />
        <ListRow icon="bug-outline" label="Send a malformed log" onPress={watch.sendMalformedLog} />
      </RowGroup>
      <Text variant="caption">{describeContext(context)}</Text>
    </>
  );
}

export function WatchSection() {
  const { watch } = useServices().device;
  const isFake = 'store' in watch;
  return (
    <Section title="Watch">
      {isFake ? (
        <FakeWatchControls watch={watch} />
      ) : (
        <Text variant="caption">This build talks to a real watch. The browser has a fake one.</Text>
      )}
    </Section>
  );
}
