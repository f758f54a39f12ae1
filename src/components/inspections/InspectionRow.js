import { countResults, getMissingInput, listResults } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RESULT_APPEARANCE } from '../../config/appearance';
import { useFormat } from '../../hooks/useFormat';
import { selectMembersById } from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';
import { Badge, Icon, Text, Touchable } from '../common';
import { useOpenInspection } from './useOpenInspection';

function describeOutcome(t, turnState, inspection) {
  const results = listResults(turnState, inspection.id);
  if (inspection.state === 'draft') {
    const doneCount = results.filter((result) => !getMissingInput(turnState, result)).length;
    const progress = t('common:progress', { doneCount, totalCount: results.length });
    return { tone: 'info', icon: 'create', label: `${t('inspections:draft')} · ${progress}` };
  }
  const count = countResults(results).fail;
  return count > 0
    ? { ...RESULT_APPEARANCE.fail, label: t('inspections:failCount', { count }) }
    : { ...RESULT_APPEARANCE.pass, label: t('inspections:passed') };
}

/** One draft or finished inspection. It opens the checklist or the report. */
export function InspectionRow({ turnState, inspection }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const openInspection = useOpenInspection();
  const inspector = useSelector(selectMembersById)[inspection.finishedBy ?? inspection.startedBy];
  const title = t(`common:inspectionKinds.${inspection.kind}`);
  const time = formatDateTime(inspection.finishedAt ?? inspection.startedAt);
  const byline = `${inspector?.name ?? t('report:formerMember')} · ${time}`;
  const { tone, icon, label } = describeOutcome(t, turnState, inspection);

  return (
    <Touchable
      label={`${title}, ${label}, ${byline}`}
      style={styles.row}
      onPress={() => openInspection(inspection)}
    >
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{title}</Text>
          <Badge tone={tone} icon={icon} label={label} />
        </View>
        <Text variant="secondary" color="mutedText">
          {byline}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: 2,
  },
});
