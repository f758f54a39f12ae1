import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RequestButton } from '../../components/auth/RequestButton';
import { Notice } from '../../components/common';
import { PurchaseForm } from '../../components/subscription/PurchaseForm';
import { SubscriptionFrame } from '../../components/subscription/SubscriptionFrame';
import { useFormat } from '../../hooks/useFormat';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { selectSubscriptionState } from '../../store/slices/subscriptionSelectors';
import { selectManagerNames } from '../../store/slices/teamSelectors';

/** A Vendor receives no other members' rows, so the zero form names the role only. */
function ContactNotice() {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const names = useSelector(selectManagerNames);
  return (
    <Notice
      tone="neutral"
      icon="person"
      message={t('subscription:contact', { count: names.length, names: formatList(names) })}
    />
  );
}

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const canManage = usePermission('manageSubscription');
  const isActive = useSelector(selectSubscriptionState) === 'active';

  if (canManage && !isActive) return <PurchaseForm />;
  return (
    <SubscriptionFrame>
      {canManage ? (
        <RequestButton
          icon="open-outline"
          label={t('subscription:manage')}
          onPress={billing.openManagement}
        />
      ) : (
        <ContactNotice />
      )}
    </SubscriptionFrame>
  );
}
