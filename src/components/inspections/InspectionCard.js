import { listDraftInspections } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { listTurnInspections } from '../../store/slices/inspectionSelectors';
import { selectCanWorkOnTurn } from '../../store/slices/turnSelectors';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';
import { Icon, RowGroup, Text, Touchable } from '../common';
import { UrgencyBadge } from '../turns/UrgencyBadge';
import { InspectionRow } from './InspectionRow';
import { StartInspectionButton } from './StartInspectionButton';

/** An active turn with its inspections and, when it is due, the next step of its final one. */
export const InspectionCard = memo(function InspectionCard({ turnState, isDue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { turn } = turnState;
  // A covered list keeps its turns, so the member may since have lost access to the property.
  const propertyName = useSelector(selectPropertiesById)[turn.propertyId]?.name;
  const canInspect = useSelector((state) => selectCanWorkOnTurn(state, turn));
  const hasMoveOutDraft = listDraftInspections(turnState, 'moveOut').length > 0;
  const unit = t('common:unit', { unit: turn.unit });

  return (
    <View style={styles.card}>
      <RowGroup>
        <Touchable
          label={t('inspections:list.openTurn', { unit, property: propertyName })}
          style={styles.header}
          onPress={() => navigation.navigate('TurnInspections', { turnId: turn.id })}
        >
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="heading" style={styles.unit}>
                {unit}
              </Text>
              <UrgencyBadge turn={turn} />
            </View>
            <Text
              variant="secondary"
              color="mutedText"
            >{`${propertyName} · ${t(`common:phases.${turn.phase}`)}`}</Text>
          </View>
          <Icon name="chevron-forward" size={20} color="mutedText" />
        </Touchable>
        {listTurnInspections(turnState).map((inspection) => (
          <InspectionRow key={inspection.id} turnState={turnState} inspection={inspection} />
        ))}
        {isDue && canInspect && !hasMoveOutDraft && (
          <View style={styles.action}>
            <StartInspectionButton turnState={turnState} variant="tinted" />
          </View>
        )}
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.medium },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.gutter,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  unit: { flexShrink: 1 },
  action: { padding: SPACING.medium },
});
