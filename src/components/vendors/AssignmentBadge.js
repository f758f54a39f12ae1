import { useTranslation } from 'react-i18next';
import { Badge } from '../common';

/** Tags an assignment that is stalled or completed. Renders nothing for any other. */
export function AssignmentBadge({ assignment, isStalled }) {
  const { t } = useTranslation();
  if (isStalled) return <Badge tone="danger" icon="warning" label={t('vendors:stall.badge')} />;
  if (assignment.status !== 'completed') return null;
  return (
    <Badge tone="success" icon="checkmark-circle" label={t('common:vendorStatuses.completed')} />
  );
}
