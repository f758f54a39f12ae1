import { getDaysToReady, getUrgency, isTurnClosed } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { CLOSED_PHASE_APPEARANCE, URGENCY_APPEARANCE } from '../../config/appearance';
import { useToday } from '../../hooks/useToday';
import { Badge } from '../common';

export function describeDaysToReady(t, daysToReady) {
  if (daysToReady === 0) return t('common:dueToday');
  return t(daysToReady > 0 ? 'common:daysLeft' : 'common:daysOverdue', {
    count: Math.abs(daysToReady),
  });
}

/** The days until an active turn is due, or the phase of a closed one. */
export function UrgencyBadge({ turn }) {
  const { t } = useTranslation();
  const daysToReady = getDaysToReady(turn, useToday(turn.propertyId));
  if (isTurnClosed(turn))
    return (
      <Badge label={t(`common:phases.${turn.phase}`)} {...CLOSED_PHASE_APPEARANCE[turn.phase]} />
    );
  return (
    <Badge
      label={describeDaysToReady(t, daysToReady)}
      {...URGENCY_APPEARANCE[getUrgency(daysToReady)]}
    />
  );
}
