import { getDaysToReady } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useToday } from '../../hooks/useToday';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';
import { SummaryRow } from '../common';
import { describeDaysToReady, UrgencyBadge } from '../turns/UrgencyBadge';

/** A row that names a turn's unit, property and urgency. Other props go to `SummaryRow`. */
export function TurnTaskRow({ turn, ...rowProps }) {
  const { t } = useTranslation();
  const property = useSelector((state) => selectPropertiesById(state)[turn.propertyId]);
  const daysToReady = getDaysToReady(turn, useToday(turn.propertyId));
  // A covered list keeps its rows, even after their property has left the member's scope.
  if (!property) return null;
  return (
    <SummaryRow
      title={t('common:unit', { unit: turn.unit })}
      subtitle={property.name}
      badge={<UrgencyBadge turn={turn} />}
      statusLabel={describeDaysToReady(t, daysToReady)}
      {...rowProps}
    />
  );
}
