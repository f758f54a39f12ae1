import { TRADES } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { TRADE_ICONS } from '../../config/appearance';
import { SelectField } from '../common';

/** The `trade` field of a `useAppForm` form. */
export function TradeField({ form }) {
  const { t } = useTranslation();
  const options = TRADES.map((trade) => ({
    value: trade,
    label: t(`common:trades.${trade}`),
    icon: TRADE_ICONS[trade],
  }));
  return (
    <SelectField form={form} name="trade" label={t('vendors:fields.trade')} options={options} />
  );
}
