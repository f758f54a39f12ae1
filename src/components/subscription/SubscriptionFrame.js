import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectWorkspaceName } from '../../store/slices/sessionSlice';
import { selectWorkspace } from '../../store/slices/workspaceSelectors';
import { FirstSyncState, Screen, ScreenHeader, ScrollContent } from '../common';
import { LegalLinks } from './LegalLinks';
import { SubscriptionCard } from './SubscriptionCard';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** The Subscription screen's header and state card, with `children` below the card. */
export function SubscriptionFrame({ actions, children }) {
  const { t } = useTranslation();
  const workspaceName = useSelector(selectWorkspaceName);
  const hasWorkspace = Boolean(useSelector(selectWorkspace));
  const status = useSubscriptionStatus();
  return (
    <Screen
      header={<ScreenHeader title={t('subscription:title')} subtitle={workspaceName} />}
      actions={hasWorkspace && actions}
    >
      <ScrollContent isRefreshable>
        {hasWorkspace ? (
          <>
            <SubscriptionCard state={status.state} trialDaysLeft={status.trialDaysLeft} />
            {children}
            <LegalLinks />
          </>
        ) : (
          <FirstSyncState />
        )}
      </ScrollContent>
    </Screen>
  );
}
