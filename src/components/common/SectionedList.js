import { useMemo } from 'react';
import { List } from './List';
import { GroupedRow } from './RowGroup';
import { SectionHeader } from './SectionHeader';

/** Returns the flat rows of `sections`. The row of an item has the item's `id`. */
export function buildSectionRows(sections) {
  return sections.flatMap(({ title, id = title, detail, items }) => [
    { type: 'header', id: `header:${id}`, title, detail },
    ...items.map((item, index) => ({
      type: 'item',
      id: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

function getRowType(row) {
  return row.type;
}

/**
 * A `List` that draws each section as a label above one card of rows.
 * @param {object} props
 * @param {{title: string, id?: string, detail?: string, items: {id: string}[]}[]} props.sections
 * @param {(item: object) => React.ReactElement} props.renderRow
 */
export function SectionedList({ sections, renderRow, ...listProps }) {
  const rows = useMemo(() => buildSectionRows(sections), [sections]);

  function renderItem({ item: row }) {
    if (row.type === 'header') return <SectionHeader title={row.title} detail={row.detail} />;
    return (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        {renderRow(row.item)}
      </GroupedRow>
    );
  }

  return (
    <List
      startsWithSectionHeader={!listProps.ListHeaderComponent}
      data={rows}
      getItemType={getRowType}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
