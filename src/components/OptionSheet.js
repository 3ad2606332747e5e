import { BottomSheet } from './BottomSheet';
import { ListRow, RowGroup } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

/**
 * Picks one of `options`, then closes.
 *
 * @param {{options: {value: unknown, label: string}[]}} props
 */
export function OptionSheet({ title, message, options, value, onSelect, onClose }) {
  function selectOption(option) {
    onSelect(option.value);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {message && <Text>{message}</Text>}
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={option.value === value}
            accessory={<SelectionMark isSelected={option.value === value} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
