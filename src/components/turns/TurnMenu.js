import { isTurnClosed } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWritePermission } from '../../hooks/usePermission';
import { getAdjacentPhase } from '../../services/turns/phaseSteps';
import { IconButton, MenuSheet } from '../common';
import { AssignTechSheet } from './AssignTechSheet';
import { CancelTurnSheet } from './CancelTurnSheet';
import { RestoreTurnSheet } from './RestoreTurnSheet';
import { TurnFacts } from './TurnFacts';
import { useStepPhase } from './useStepPhase';

/** The header button of Turn Detail, and its sheet of the turn's facts and the member's commands. */
export function TurnMenu({ turn, property, onMarkReady }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepPhase = useStepPhase();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const isClosed = isTurnClosed(turn);
  const canEdit = useWritePermission('editTurn') && !isClosed;
  const hasCancelPermission = useWritePermission('cancelTurn');
  const canCancel = hasCancelPermission && !isClosed;
  const canRestore = hasCancelPermission && isClosed && !turn.isSummary && !property.deleted;
  const previousPhase = canEdit && getAdjacentPhase(turn, -1);

  const items = [
    {
      icon: 'clipboard-outline',
      label: t('turns:menu.inspections'),
      onPress: () => navigation.navigate('TurnInspections', { turnId: turn.id }),
    },
    canEdit && {
      icon: 'create-outline',
      label: t('turns:form.editTitle'),
      onPress: () => navigation.navigate('TurnForm', { turnId: turn.id }),
    },
    canEdit && {
      icon: 'person-outline',
      label: t('turns:menu.assignTech'),
      onPress: () => setSheetName('tech'),
    },
    canEdit && { icon: 'key-outline', label: t('turns:phase.moveTo.ready'), onPress: onMarkReady },
    previousPhase && {
      icon: 'arrow-back',
      label: t('turns:phase.stepBack', { phase: t(`common:phases.${previousPhase}`) }),
      onPress: () => stepPhase(turn, previousPhase),
    },
    canCancel && {
      icon: 'close-circle-outline',
      label: t('turns:menu.cancel'),
      isDestructive: true,
      onPress: () => setSheetName('cancel'),
    },
    canRestore && {
      icon: 'refresh',
      label: t('turns:menu.restore'),
      onPress: () => setSheetName('restore'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:moreOptions')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet title={t('common:unit', { unit: turn.unit })} items={items} onClose={closeSheet}>
          <TurnFacts turn={turn} property={property} />
        </MenuSheet>
      )}
      {sheetName === 'tech' && <AssignTechSheet turn={turn} onClose={closeSheet} />}
      {sheetName === 'cancel' && <CancelTurnSheet turn={turn} onClose={closeSheet} />}
      {sheetName === 'restore' && <RestoreTurnSheet turn={turn} onClose={closeSheet} />}
    </>
  );
}
