import { countDaysBetween, reachesMoveIn } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../common';

/** Warns when `proposedDate` is on or after the turn's next move-in. */
export function MoveInWarning({ turn, proposedDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!reachesMoveIn(turn, proposedDate)) return null;
  const count = countDaysBetween(turn.moveInDate, proposedDate);
  return (
    <Notice
      icon="key"
      message={t('extensions:moveInWarning', { count, date: formatDate(turn.moveInDate) })}
    />
  );
}
