import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

/** A card with one destructive command, such as Sign out. */
export function DestructiveRow({ icon, title, onPress }) {
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        tone="danger"
        titleColor="danger"
        title={title}
        trailing={null}
        onPress={onPress}
      />
    </RowGroup>
  );
}
