import { OptionRow } from './OptionRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/**
 * A sheet that selects one option and closes.
 * @param {{options: {value: *, label: string, description?: string, icon?: string}[], selectedValue: *, onSelect: (value: *) => void}} props
 */
export function OptionSheet({ options, selectedValue, onSelect, onClose, ...sheetProps }) {
  function selectOption(value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, label, description, icon }) => (
          <OptionRow
            key={String(value)}
            title={label}
            subtitle={description}
            icon={icon}
            isSelected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
