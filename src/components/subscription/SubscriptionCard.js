import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectPendingCount } from '../../store/slices/outboxSelectors';
import { selectWorkspace } from '../../store/slices/workspaceSelectors';
import { Badge, BadgeRow, Card, Notice, Text } from '../common';

const APPEARANCE_BY_STATE = {
  trial: { tone: 'info', icon: 'time' },
  active: { tone: 'success', icon: 'checkmark-circle' },
  lapsed: { tone: 'danger', icon: 'lock-closed' },
};

export function SubscriptionCard({ state, trialDaysLeft }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const { trialEndsAt } = useSelector(selectWorkspace);
  const pendingCount = useSelector(selectPendingCount);
  const { tone, icon } = APPEARANCE_BY_STATE[state];
  return (
    <Card stripeTone={tone}>
      <BadgeRow>
        <Badge tone={tone} icon={icon} label={t(`subscription:${state}.badge`)} />
      </BadgeRow>
      <Text role="heading" variant="title">
        {t(`subscription:${state}.title`, { count: trialDaysLeft })}
      </Text>
      <Text color="mutedText">
        {t(`subscription:${state}.message`, { date: formatWeekdayDate(trialEndsAt) })}
      </Text>
      {state === 'lapsed' && pendingCount > 0 && (
        <Notice
          tone="info"
          icon="cloud-upload"
          message={t('subscription:lapsed.pending', { count: pendingCount })}
        />
      )}
    </Card>
  );
}
