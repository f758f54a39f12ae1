import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveArea, moveItem } from '../../services/properties/templateOrder';
import { SPACING } from '../../theme';
import { IconButton, SectionedList, Text } from '../common';

function ReorderRow({ row, onReorder }) {
  const { label, index, siblingCount, getMovedIds } = row;
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <IconButton
        variant="secondary"
        icon="arrow-up"
        label={t('properties:reorder.moveUp', { label })}
        isDisabled={index === 0}
        onPress={() => onReorder(getMovedIds(-1))}
      />
      <IconButton
        variant="secondary"
        icon="arrow-down"
        label={t('properties:reorder.moveDown', { label })}
        isDisabled={index === siblingCount - 1}
        onPress={() => onReorder(getMovedIds(1))}
      />
    </View>
  );
}

/**
 * Reorders a template's areas, and the items within each area, with buttons: a drag is unreliable in gloves.
 * @param {{groups: {area: string, items: object[]}[], onReorder: (itemIds: string[]) => void}} props
 */
export function TemplateReorderList({ groups, onReorder }) {
  const { t } = useTranslation();
  const areaSection = {
    title: t('properties:reorder.areas'),
    items: groups.map((group, index) => ({
      id: `area:${group.area}`,
      label: group.area,
      index,
      siblingCount: groups.length,
      getMovedIds: (offset) => moveArea(groups, group, offset),
    })),
  };
  const itemSections = groups.map(({ area, items }) => ({
    title: area,
    items: items.map((item, index) => ({
      id: item.id,
      label: item.label,
      index,
      siblingCount: items.length,
      getMovedIds: (offset) => moveItem(groups, item, offset),
    })),
  }));

  return (
    <SectionedList
      sections={groups.length > 1 ? [areaSection, ...itemSections] : itemSections}
      renderRow={(row) => <ReorderRow row={row} onReorder={onReorder} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
    paddingLeft: SPACING.gutter,
  },
  label: { flex: 1 },
});
