import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppForm } from '../../hooks/useAppForm';
import { useRemoteData } from '../../hooks/useRemoteData';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import { selectIsReadOnly } from '../../store/slices/workspaceSelectors';
import { RequestButton } from '../auth/RequestButton';
import { Button, ListRow, Notice, OptionRow, RowGroup, Section, SubmitBar, Text } from '../common';
import { SubscriptionFrame } from './SubscriptionFrame';

function PlanList({ plans, error, selectedPlan, onSelect }) {
  const { t } = useTranslation();
  if (!plans && error) return <Notice tone="warning" message={translateError(t, error)} />;
  return (
    <RowGroup>
      {!plans && <ListRow icon="pricetag-outline" title={t('subscription:loadingPlans')} />}
      {plans?.map(({ plan, displayPrice }) => (
        <OptionRow
          key={plan}
          title={t(`subscription:plans.${plan}.title`)}
          subtitle={t(`subscription:plans.${plan}.price`, { price: displayPrice })}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </RowGroup>
  );
}

/** What a PM sees during the trial and after a lapse. */
export function PurchaseForm() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showToast = useToast();
  const isLapsed = useSelector(selectIsReadOnly);
  const { data: plans, error, isLoading, reloadData } = useRemoteData(billing.listPlans);
  const [chosenPlan, setChosenPlan] = useState(null);
  const selectedPlan = chosenPlan ?? plans?.[0].plan;

  /** Closing the store's sheet is the user's own choice, so it shows no error. */
  async function reportOutcome(statusPromise) {
    try {
      if ((await statusPromise) === 'active') showToast(t('subscription:activated'));
    } catch (purchaseError) {
      if (purchaseError.code !== 'purchase_cancelled') throw purchaseError;
    }
  }

  const form = useAppForm({
    defaultValues: {},
    onSubmit: () => reportOutcome(billing.purchase(selectedPlan)),
  });
  const actions = plans ? (
    <SubmitBar
      form={form}
      icon="card-outline"
      label={t(isLapsed ? 'subscription:renew' : 'subscription:subscribe')}
    />
  ) : (
    error && <Button label={t('common:tryAgain')} isLoading={isLoading} onPress={reloadData} />
  );

  return (
    <SubscriptionFrame actions={actions}>
      <Section title={t('subscription:choosePlan')}>
        <PlanList
          plans={plans}
          error={error}
          selectedPlan={selectedPlan}
          onSelect={setChosenPlan}
        />
      </Section>
      <Text variant="secondary" color="mutedText">
        {t('subscription:terms')}
      </Text>
      <RequestButton
        variant="link"
        label={t('subscription:restore')}
        onPress={() => reportOutcome(billing.restore())}
      />
    </SubscriptionFrame>
  );
}
