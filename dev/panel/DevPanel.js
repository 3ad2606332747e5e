import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../src/components/BottomSheet';
import { IconButton } from '../../src/components/IconButton';
import { DeviceSection } from './DeviceSection';
import { ServerSection } from './ServerSection';
import { WatchSection } from './WatchSection';
import { WidgetSection } from './WidgetSection';

export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="construct-outline"
        label="Dev panel"
        variant="tinted"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <BottomSheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <ServerSection />
          <DeviceSection onClose={() => setIsOpen(false)} />
          <WatchSection />
          <WidgetSection />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: '45%', right: 0, opacity: 0.6 },
});
