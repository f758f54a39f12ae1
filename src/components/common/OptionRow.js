import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A `ListRow` that is one choice of several. `role` is `radio` or `checkbox`. */
export function OptionRow({ role = 'radio', isSelected, ...rowProps }) {
  const icons = ICONS_BY_ROLE[role];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? icons.selected : icons.unselected}
          size={26}
          color={isSelected ? 'info' : 'mutedText'}
        />
      }
      {...rowProps}
    />
  );
}
