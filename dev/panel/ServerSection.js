import { useStore } from 'zustand';

import { Chip, ChipGroup } from '../../src/components/Chip';
import { Section } from '../../src/components/Section';
import { useServices } from '../../src/hooks/useServices';
import { SERVER_MODES } from '../serverSimulation';

export function ServerSection() {
  const { device, catalogSync } = useServices();
  const currentMode = useStore(device.serverModeStore, (state) => state.mode);

  function selectMode(mode) {
    device.serverModeStore.setState({ mode });
    catalogSync.requestSync();
  }

  return (
    <Section title="Server">
      <ChipGroup label="Server">
        {Object.entries(SERVER_MODES).map(([mode, label]) => (
          <Chip
            key={mode}
            label={label}
            background="tintedSurface"
            isSelected={mode === currentMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
