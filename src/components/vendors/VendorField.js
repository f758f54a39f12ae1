import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TRADE_ICONS } from '../../config/appearance';
import { selectVendors } from '../../store/slices/workspaceSelectors';
import { Button, Field, OptionSheet, PickerBox } from '../common';
import { VendorFormSheet } from './VendorFormSheet';

/**
 * The `vendorId` field of a `useAppForm` form. It lists the vendors of the form's `trade` first, and
 * can add a vendor to the directory.
 * @param {{form: object, excludedVendorId?: string, onChange?: (vendor: object) => void}} props
 */
export function VendorField({ form, excludedVendorId, onChange }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'vendorId' });
  const trade = useWatch({ control: form.control, name: 'trade' });
  const vendors = useSelector(selectVendors)
    .filter(({ id }) => id !== excludedVendorId)
    .sort((a, b) => (b.trade === trade) - (a.trade === trade));
  const [openSheet, setOpenSheet] = useState(null);
  const label = t('vendors:fields.vendor');
  const findVendor = (vendorId) => vendors.find(({ id }) => id === vendorId);
  const closeSheet = () => setOpenSheet(null);

  function selectVendor(vendor) {
    field.onChange(vendor.id);
    onChange?.(vendor);
  }

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon="people-outline"
        valueText={findVendor(field.value)?.name}
        placeholder={t(vendors.length > 0 ? 'common:choose' : 'vendors:directory.add')}
        hasError={fieldState.invalid}
        onPress={() => setOpenSheet(vendors.length > 0 ? 'options' : 'newVendor')}
      />
      {openSheet === 'options' && (
        <OptionSheet
          title={label}
          options={vendors.map((vendor) => ({
            value: vendor.id,
            label: vendor.name,
            description: t(`common:trades.${vendor.trade}`),
            icon: TRADE_ICONS[vendor.trade],
          }))}
          selectedValue={field.value}
          actions={
            <Button
              variant="tinted"
              icon="add"
              label={t('vendors:directory.new')}
              onPress={() => setOpenSheet('newVendor')}
            />
          }
          onSelect={(vendorId) => selectVendor(findVendor(vendorId))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newVendor' && (
        <VendorFormSheet
          defaultTrade={trade}
          onSaved={(id, fields) => selectVendor({ id, ...fields })}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}
