import { ASSIGNMENT_FIELDS, schema, VENDOR_FIELDS } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { createId } from '../../services/createId';
import { FormSheet } from '../common';
import { TradeField } from './TradeField';
import { VendorField } from './VendorField';
import { VisitFields } from './VisitFields';

const PARSERS = { vendorId: schema.id, trade: VENDOR_FIELDS.trade, ...ASSIGNMENT_FIELDS };

/**
 * Assigns a vendor to `turn`.
 * @param {object} props
 * @param {string} [props.trade] Without it, the form asks for the trade.
 * @param {object} [props.replacedAssignment] Is removed by the same save. Its date and scope carry over.
 */
export function AssignVendorSheet({ turn, trade = null, replacedAssignment, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  const form = useAppForm({
    defaultValues: {
      vendorId: null,
      trade,
      scheduledDate: replacedAssignment?.scheduledDate ?? null,
      note: replacedAssignment?.note ?? '',
    },
    parsers: PARSERS,
    async onSubmit(values) {
      const turnId = turn.id;
      const actions = [{ type: 'assignVendor', args: { id: createId(), turnId, ...values } }];
      if (replacedAssignment) {
        const args = { turnId, assignmentId: replacedAssignment.id };
        actions.unshift({ type: 'removeVendorAssignment', args });
      }
      await sync.submitActions(actions);
      onClose();
    },
  });
  const mode = replacedAssignment ? 'replace' : 'assign';

  function copyVendorTrade(vendor) {
    form.setValue('trade', vendor.trade, { shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      overline={trade && t(`common:trades.${trade}`)}
      title={t(`vendors:${mode}.title`)}
      message={replacedAssignment && t('vendors:replace.message')}
      submitLabel={t(`vendors:${mode}.submit`)}
      onClose={onClose}
    >
      <VendorField
        form={form}
        excludedVendorId={replacedAssignment?.vendorId}
        onChange={trade ? undefined : copyVendorTrade}
      />
      {!trade && <TradeField form={form} />}
      <VisitFields form={form} turn={turn} />
    </FormSheet>
  );
}
