import { TURN_DATE_FIELDS } from '@keyturn/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme';
import { Badge, Icon, Text, Touchable } from '../common';

const STATUS_APPEARANCE = {
  new: { tone: 'success', icon: 'add-circle' },
  update: { tone: 'info', icon: 'sync-circle' },
  unchanged: { tone: 'neutral', icon: 'checkmark-circle' },
  skipped: { tone: 'warning', icon: 'remove-circle' },
};

function describeDates(dates, previousDates, t, formatDate) {
  return TURN_DATE_FIELDS.filter((field) => dates[field]).map((field) => {
    const date = formatDate(dates[field]);
    const previousDate = previousDates?.[field] && formatDate(previousDates[field]);
    const text = previousDate ? t('imports:changedDate', { date, previousDate }) : date;
    return `${t(`imports:fields.${field}`)} ${text}`;
  });
}

function describeReason({ reason, row, property, firstRowNumber }, t) {
  return t(`imports:reasons.${reason}`, {
    count: property?.defaultTurnDays,
    fieldName: row.field && t(`imports:fields.${row.field}`),
    value: row.value,
    firstRowNumber,
  });
}

/** One row of the file: what importing it does, and why. A row that can write is a checkbox. */
export const ImportEntryRow = memo(function ImportEntryRow({ entry, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { row, property, fields, turn } = entry;
  const status = entry.status === 'skipped' && isSelected ? 'new' : entry.status;

  const rowLabel = t('imports:rowNumber', { rowNumber: row.rowNumber });
  const title = row.unit ? t('common:unit', { unit: row.unit }) : rowLabel;
  const statusLabel = t(`imports:statuses.${status}`);
  const source = [property?.name ?? row.property, row.unit && rowLabel].filter(Boolean).join(' · ');
  const dates = describeDates(status === 'skipped' ? row : (fields ?? row), turn, t, formatDate);
  const reason = entry.reason ? describeReason(entry, t) : '';
  const label = [title, statusLabel, source, ...dates, reason].filter(Boolean).join(', ');

  const texts = (
    <View style={styles.texts}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Badge label={statusLabel} {...STATUS_APPEARANCE[status]} />
      </View>
      {source !== '' && (
        <Text variant="secondary" color="mutedText">
          {source}
        </Text>
      )}
      <View style={styles.dates}>
        {dates.map((text) => (
          <Text key={text} variant="secondaryStrong">
            {text}
          </Text>
        ))}
      </View>
      {reason !== '' && (
        <Text variant="secondary" color={entry.isUnreadable ? 'danger' : 'mutedText'}>
          {reason}
        </Text>
      )}
    </View>
  );

  if (!fields)
    return (
      <View accessible aria-label={label} style={styles.row}>
        {texts}
      </View>
    );
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      style={styles.row}
      onPress={() => onSelect([entry], !isSelected)}
    >
      {texts}
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={26}
        color={isSelected ? 'info' : 'mutedText'}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  title: { flexShrink: 1 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.medium },
});
