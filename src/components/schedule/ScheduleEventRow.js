import { isMoveInAtRisk } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TRADE_ICONS } from '../../config/appearance';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import {
  selectMembersById,
  selectPropertiesById,
  selectVendorsById,
} from '../../store/slices/workspaceSelectors';
import { Badge, SummaryRow } from '../common';
import { AssignmentBadge } from '../vendors/AssignmentBadge';

const MILESTONE_APPEARANCE = {
  moveOut: { icon: 'exit-outline', tone: 'neutral' },
  ready: { icon: 'flag-outline', tone: 'success' },
  moveIn: { icon: 'key-outline', tone: 'warning' },
};

/** Adds the unit, the property and the date of an overdue event. Other props go to `SummaryRow`. */
function EventRow({ event, tab, label, tone, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { turn, date, isOverdue } = event;
  const property = useSelector((state) => selectPropertiesById(state)[turn.propertyId]);
  // A covered list keeps its rows, even after their property has left the member's scope.
  if (!property) return null;

  return (
    <SummaryRow
      tone={isOverdue ? 'danger' : tone}
      title={`${t('common:unit', { unit: turn.unit })} · ${label}`}
      subtitle={isOverdue ? `${property.name} · ${formatDate(date)}` : property.name}
      onPress={() => navigation.navigate('TurnDetail', { turnId: turn.id, tab })}
      {...rowProps}
    />
  );
}

function VisitRow({ event, isStalled }) {
  const { t } = useTranslation();
  const { assignment } = event;
  const vendor = useSelector((state) => selectVendorsById(state)[assignment.vendorId]);
  if (!vendor) return null;
  return (
    <EventRow
      event={event}
      tab="vendors"
      icon={TRADE_ICONS[assignment.trade]}
      tone="info"
      label={t(`common:trades.${assignment.trade}`)}
      detail={`${vendor.name} · ${t(`common:vendorStatuses.${assignment.status}`)}`}
      badge={isStalled && <AssignmentBadge isStalled assignment={assignment} />}
      statusLabel={isStalled && t('vendors:stall.badge')}
    />
  );
}

function MilestoneRow({ event }) {
  const { t } = useTranslation();
  const { turn, type } = event;
  const tech = useSelector((state) => selectMembersById(state)[turn.techId]);
  const today = useToday(turn.propertyId);
  const riskLabel = type === 'moveIn' && isMoveInAtRisk(turn, today) && t('schedule:atRisk');
  return (
    <EventRow
      event={event}
      {...MILESTONE_APPEARANCE[type]}
      label={t(`schedule:events.${type}`)}
      detail={`${tech?.name ?? t('schedule:noTech')} · ${t(`common:phases.${turn.phase}`)}`}
      badge={riskLabel && <Badge tone="danger" icon="warning" label={riskLabel} />}
      statusLabel={riskLabel}
    />
  );
}

export const ScheduleEventRow = memo(function ScheduleEventRow({ event, isStalled }) {
  return event.assignment ? (
    <VisitRow event={event} isStalled={isStalled} />
  ) : (
    <MilestoneRow event={event} />
  );
});
