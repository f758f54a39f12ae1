import { getScheduleConflict } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../common';

/** Warns when `scheduledDate` is before the turn's move-out or after its ready date. */
export function ScheduleWarning({ turn, scheduledDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const conflict = getScheduleConflict(turn, scheduledDate);
  if (!conflict) return null;
  const dates = {
    moveOutDate: formatDate(turn.moveOutDate),
    readyDate: formatDate(turn.readyDate),
  };
  return <Notice tone="warning" message={t(`vendors:conflicts.${conflict}`, dates)} />;
}
