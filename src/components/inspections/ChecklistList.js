import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING, TAP_SIZE } from '../../theme';
import { Button, GroupedRow, List, SectionHeader } from '../common';

/** Keeps the focused note above the action bar, which rises with the keyboard. */
function renderScrollComponent(props) {
  return <KeyboardAwareScrollView bottomOffset={2 * TAP_SIZE} {...props} />;
}

function getRowType(row) {
  return row.type;
}

/**
 * Draws the rows of `buildChecklistRows`. Other props go to `List`.
 * @param {{rows: object[], renderRow: (item: object) => React.ReactElement, onBulkPass?: (resultIds: string[]) => void}} props
 */
export function ChecklistList({ rows, renderRow, onBulkPass, ...listProps }) {
  const { t } = useTranslation();

  function renderItem({ item: row }) {
    if (row.type === 'header') {
      const { area, doneCount, totalCount } = row;
      return (
        <SectionHeader title={area} detail={t('common:progress', { doneCount, totalCount })} />
      );
    }
    if (row.type === 'bulkPass') {
      return (
        <View style={styles.bulkPass}>
          <Button
            variant="tinted"
            icon="checkmark-done"
            label={t('inspections:checklist.passRest', { area: row.area })}
            onPress={() => onBulkPass(row.resultIds)}
          />
        </View>
      );
    }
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
      renderScrollComponent={renderScrollComponent}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  bulkPass: { paddingTop: SPACING.medium },
});
