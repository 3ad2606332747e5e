import { useState } from 'react';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';

/** A row that shows the value of the setting `settingName`, and opens a sheet of its `options`. */
export function OptionRow({ icon, label, message, settingName, options }) {
  const value = useSettings()[settingName];
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          message={message}
          options={options}
          value={value}
          onSelect={(nextValue) => updateSettings({ [settingName]: nextValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
