import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/**
 * A sheet of commands. It closes before the chosen command runs. Falsy items are skipped.
 * @param {{items: ({label: string, description?: string, icon: string, isDestructive?: boolean, onPress: () => void}|false)[]}} props
 */
export function MenuSheet({ items, onClose, children, ...sheetProps }) {
  function runCommand(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      {children}
      <RowGroup>
        {items.filter(Boolean).map((item) => {
          const tone = item.isDestructive ? 'danger' : undefined;
          return (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              tone={tone}
              titleColor={tone}
              trailing={null}
              onPress={() => runCommand(item)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
