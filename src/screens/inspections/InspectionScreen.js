import { findRow } from '@keyturn/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  MissingRecordScreen,
  Screen,
  ScrollContent,
} from '../../components/common';
import { EditableChecklist } from '../../components/inspections/EditableChecklist';
import { ReadOnlyChecklist } from '../../components/inspections/ReadOnlyChecklist';
import { TurnLoader } from '../../components/inspections/TurnLoader';
import { TurnScreenHeader } from '../../components/inspections/TurnScreenHeader';
import { useToast } from '../../hooks/useToast';
import { buildChecklistItems } from '../../store/slices/inspectionSelectors';
import { selectCanWorkOnTurn } from '../../store/slices/turnSelectors';
import { selectMember, selectMembersById } from '../../store/slices/workspaceSelectors';

/** Replaces the checklist with the report once the inspection is finished, on this phone or another. */
function useReportRedirect({ id: inspectionId, turnId, state, finishedBy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const member = useSelector(selectMember);
  const membersById = useSelector(selectMembersById);
  const otherMemberName = finishedBy === member.id ? undefined : membersById[finishedBy]?.name;

  useFocusEffect(
    useCallback(() => {
      if (state !== 'finished') return;
      if (otherMemberName) showToast(t('inspections:finishedByOther', { name: otherMemberName }));
      navigation.replace('Report', { turnId, inspectionId });
    }, [state, otherMemberName, showToast, t, navigation, turnId, inspectionId]),
  );
}

function DiscardedDraft({ turn, kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<TurnScreenHeader title={t(`common:inspectionKinds.${kind}`)} turn={turn} />}
      actions={<Button label={t('common:goBack')} onPress={() => navigation.goBack()} />}
    >
      <ScrollContent>
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t('inspections:discarded.title')}
          message={t('inspections:discarded.message')}
        />
      </ScrollContent>
    </Screen>
  );
}

function Inspection({ turnState, inspection, initialResultId }) {
  const { turn } = turnState;
  const canInspect = useSelector((state) => selectCanWorkOnTurn(state, turn));
  const items = useMemo(() => buildChecklistItems(turnState, inspection), [turnState, inspection]);
  useReportRedirect(inspection);

  if (inspection.deleted) return <DiscardedDraft turn={turn} kind={inspection.kind} />;
  if (!canInspect) return <ReadOnlyChecklist turn={turn} inspection={inspection} items={items} />;
  return (
    <EditableChecklist
      turn={turn}
      inspection={inspection}
      items={items}
      initialResultId={initialResultId}
    />
  );
}

export function InspectionScreen({ route }) {
  const { t } = useTranslation();
  const { turnId, inspectionId, resultId } = route.params;
  const title = t('common:phases.inspection');

  function renderInspection(turnState) {
    const inspection = findRow(turnState.inspections, inspectionId);
    if (!inspection) return <MissingRecordScreen title={title} />;
    return <Inspection turnState={turnState} inspection={inspection} initialResultId={resultId} />;
  }

  return (
    <TurnLoader turnId={turnId} title={title}>
      {renderInspection}
    </TurnLoader>
  );
}
