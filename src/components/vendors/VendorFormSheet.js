import { VENDOR_FIELDS } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { createId } from '../../services/createId';
import { pickChangedFields } from '../../services/pickChangedFields';
import { EmailField, FormSheet, TextField } from '../common';
import { TradeField } from './TradeField';

/**
 * Adds a vendor to the directory, or edits `vendor`. After a save it calls `onSaved`, then `onClose`.
 * @param {{vendor?: object, defaultTrade?: string, onSaved?: (vendorId: string, fields: object) => void, onClose: () => void}} props
 */
export function VendorFormSheet({ vendor, defaultTrade = null, onSaved, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  const [defaultValues] = useState({
    name: vendor?.name ?? '',
    trade: vendor?.trade ?? defaultTrade,
    phone: vendor?.phone ?? '',
    contactEmail: vendor?.contactEmail ?? '',
  });
  const form = useAppForm({
    defaultValues,
    parsers: VENDOR_FIELDS,
    async onSubmit(values) {
      const vendorId = vendor?.id ?? createId();
      const fields = pickChangedFields(values, defaultValues);
      await sync.submitActions([
        vendor
          ? { type: 'updateVendor', args: { vendorId, fields } }
          : { type: 'createVendor', args: { id: vendorId, ...values } },
      ]);
      onSaved?.(vendorId, values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(vendor ? 'vendors:directory.edit' : 'vendors:directory.new')}
      submitLabel={t('vendors:directory.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('vendors:fields.name')}
        autoCapitalize="words"
        nextName="phone"
      />
      <TradeField form={form} />
      <TextField
        form={form}
        name="phone"
        label={t('vendors:fields.phone')}
        icon="call-outline"
        inputMode="tel"
        nextName="contactEmail"
      />
      <EmailField
        form={form}
        name="contactEmail"
        label={t('vendors:fields.email')}
        autoComplete="off"
        submitsForm
      />
    </FormSheet>
  );
}
