import { getPreviousVendorStatus } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { ConfirmSheet, MenuSheet } from '../common';
import { AssignVendorSheet } from './AssignVendorSheet';
import { EditAssignmentSheet } from './EditAssignmentSheet';

/**
 * Returns `openMenu`, and the `sheet` element to render: the menu of an assignment or the form that it leads to.
 * @param {object} options
 * @param {object[]} options.contactItems Menu items that precede the commands.
 * @param {boolean} options.canManage Adds the commands that change the assignment.
 * @param {(toStatus: string) => void} options.onStep
 */
export function useAssignmentMenu({ turn, assignment, vendor, contactItems, canManage, onStep }) {
  const { t } = useTranslation();
  const sync = useSync();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const previousStatus = getPreviousVendorStatus(assignment.status);

  function removeAssignment() {
    const args = { turnId: turn.id, assignmentId: assignment.id };
    return sync.submitActions([{ type: 'removeVendorAssignment', args }]);
  }

  const commands = [
    {
      label: t('vendors:assignment.edit'),
      icon: 'calendar-outline',
      onPress: () => setOpenSheet('edit'),
    },
    previousStatus && {
      label: t('vendors:assignment.stepBack', {
        status: t(`common:vendorStatuses.${previousStatus}`),
      }),
      icon: 'arrow-undo-outline',
      onPress: () => onStep(previousStatus),
    },
    assignment.status !== 'completed' && {
      label: t('vendors:replace.title'),
      icon: 'swap-horizontal',
      onPress: () => setOpenSheet('replace'),
    },
    {
      label: t('vendors:assignment.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('remove'),
    },
  ];
  const sheets = {
    menu: (
      <MenuSheet
        overline={t(`common:trades.${assignment.trade}`)}
        title={vendor.name}
        items={canManage ? [...contactItems, ...commands] : contactItems}
        onClose={closeSheet}
      />
    ),
    edit: (
      <EditAssignmentSheet
        turn={turn}
        assignment={assignment}
        vendorName={vendor.name}
        onClose={closeSheet}
      />
    ),
    replace: (
      <AssignVendorSheet
        turn={turn}
        trade={assignment.trade}
        replacedAssignment={assignment}
        onClose={closeSheet}
      />
    ),
    remove: (
      <ConfirmSheet
        title={t('vendors:removeTitle', { name: vendor.name })}
        message={t('vendors:assignment.removeMessage', { unit: turn.unit })}
        confirmLabel={t('vendors:remove')}
        onConfirm={removeAssignment}
        onClose={closeSheet}
      />
    ),
  };

  return { openMenu: () => setOpenSheet('menu'), sheet: sheets[openSheet] };
}
