import { groupByArea } from '@keyturn/domain';

/** Returns a `SectionedList` section for each area, with the count of its items that satisfy `isDone`. */
export function buildAreaSections(t, checklistItems, isDone) {
  return groupByArea(checklistItems).map(({ area, items }) => ({
    title: area,
    detail: t('common:progress', {
      doneCount: items.filter(isDone).length,
      totalCount: items.length,
    }),
    items,
  }));
}
