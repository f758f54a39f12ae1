import { useTranslation } from 'react-i18next';
import { Badge } from '../common';

const REQUEST_STATUS_APPEARANCE = {
  pending: { tone: 'warning', icon: 'time' },
  escalated: { tone: 'warning', icon: 'arrow-up-circle' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
};

export function RequestStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`extensions:statuses.${status}`)} {...REQUEST_STATUS_APPEARANCE[status]} />
  );
}
