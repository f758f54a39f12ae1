import { isTurnClosed, listVisibleStalls } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TRADE_ICONS } from '../../config/appearance';
import { useWritePermission } from '../../hooks/usePermission';
import { selectNow } from '../../store/slices/clockSlice';
import { listAssignments, listUnassignedTrades } from '../../store/slices/vendorSelectors';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';
import { EmptyState, ListRow, RowGroup, ScreenBody, ScrollContent, Section, Text } from '../common';
import { TabActions } from '../turns/TabActions';
import { AssignmentCard } from './AssignmentCard';
import { AssignVendorSheet } from './AssignVendorSheet';

function UnassignedTrades({ trades, onAssign }) {
  const { t } = useTranslation();
  if (trades.length === 0) return null;
  return (
    <Section title={t('vendors:tab.unassigned')}>
      <RowGroup>
        {trades.map((trade) => (
          <ListRow
            key={trade}
            icon={TRADE_ICONS[trade]}
            title={t(`common:trades.${trade}`)}
            label={t('vendors:tab.assignTrade', { trade: t(`common:trades.${trade}`) })}
            trailing={
              <Text variant="bodyStrong" color="info">
                {t('vendors:tab.assign')}
              </Text>
            }
            onPress={() => onAssign(trade)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function VendorsTab({ turnState, primaryAction }) {
  const { t } = useTranslation();
  const { turn } = turnState;
  const now = useSelector(selectNow);
  const property = useSelector((state) => selectPropertiesById(state)[turn.propertyId]);
  const canManage = useWritePermission('manageVendors') && !isTurnClosed(turn);
  const [newAssignment, setNewAssignment] = useState(null);

  const assignments = listAssignments(turnState);
  const stalls = listVisibleStalls(turnState, property, now);
  const managerActions = (
    <TabActions
      addLabel={t('vendors:fields.vendor')}
      addAccessibilityLabel={t('vendors:assign.title')}
      primaryAction={primaryAction}
      onAdd={() => setNewAssignment({ trade: null })}
    />
  );

  return (
    <ScreenBody actions={canManage ? managerActions : primaryAction}>
      <ScrollContent isRefreshable>
        {assignments.map((assignment) => (
          <AssignmentCard
            key={assignment.id}
            turn={turn}
            assignment={assignment}
            stallCause={stalls.find((stall) => stall.assignment === assignment)?.cause}
            canManage={canManage}
          />
        ))}
        {canManage && (
          <UnassignedTrades
            trades={listUnassignedTrades(assignments)}
            onAssign={(trade) => setNewAssignment({ trade })}
          />
        )}
        {!canManage && assignments.length === 0 && (
          <EmptyState
            icon="people"
            title={t('vendors:tab.emptyTitle')}
            message={!isTurnClosed(turn) && t('vendors:tab.emptyMessage')}
          />
        )}
      </ScrollContent>
      {newAssignment && (
        <AssignVendorSheet
          turn={turn}
          trade={newAssignment.trade}
          onClose={() => setNewAssignment(null)}
        />
      )}
    </ScreenBody>
  );
}
