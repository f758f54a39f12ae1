import { isPropertyScopedRole, ROLES } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ROLE_ICONS, TRADE_ICONS } from '../../config/appearance';
import { selectProperties, selectVendors } from '../../store/slices/workspaceSelectors';
import { Field, ListRow, Notice, OptionRow, RowGroup, SelectField } from '../common';
import { VendorFormSheet } from '../vendors/VendorFormSheet';

/** The error is above the rows, since the end of a long list is out of view. */
function ChoiceList({ label, errorMessage, addLabel, onAdd, children }) {
  return (
    <Field label={label}>
      <Notice message={errorMessage} />
      <RowGroup>
        {children}
        <ListRow
          icon="add"
          tone="info"
          titleColor="info"
          title={addLabel}
          trailing={null}
          onPress={onAdd}
        />
      </RowGroup>
    </Field>
  );
}

function PropertyScopeField({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const properties = useSelector(selectProperties);
  const { field, fieldState } = useController({ control: form.control, name: 'propertyIds' });
  const selectedIds = field.value;

  function toggleProperty(propertyId) {
    field.onChange(
      selectedIds.includes(propertyId)
        ? selectedIds.filter((id) => id !== propertyId)
        : [...selectedIds, propertyId],
    );
  }

  return (
    <ChoiceList
      label={t('team:access.properties')}
      errorMessage={fieldState.error?.message}
      addLabel={t('team:access.addProperty')}
      onAdd={() => navigation.navigate('PropertyForm')}
    >
      {properties.map(({ id, name }) => (
        <OptionRow
          key={id}
          role="checkbox"
          icon="business-outline"
          title={name}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleProperty(id)}
        />
      ))}
    </ChoiceList>
  );
}

function VendorCompanyField({ form }) {
  const { t } = useTranslation();
  const vendors = useSelector(selectVendors);
  const { field, fieldState } = useController({ control: form.control, name: 'vendorId' });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ChoiceList
        label={t('team:access.company')}
        errorMessage={fieldState.error?.message}
        addLabel={t('team:access.addCompany')}
        onAdd={() => setIsAdding(true)}
      >
        {vendors.map(({ id, name, trade }) => (
          <OptionRow
            key={id}
            icon={TRADE_ICONS[trade]}
            title={name}
            subtitle={t(`common:trades.${trade}`)}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </ChoiceList>
      {isAdding && (
        <VendorFormSheet
          onSaved={(vendorId) => field.onChange(vendorId)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

/** The `role`, `propertyIds` and `vendorId` fields of a `useAppForm` form. */
export function AccessFields({ form }) {
  const { t } = useTranslation();
  const role = useWatch({ control: form.control, name: 'role' });
  const options = ROLES.map((value) => ({
    value,
    icon: ROLE_ICONS[value],
    label: t(`common:roles.${value}`),
    description: t(`team:roleDescriptions.${value}`),
  }));
  return (
    <>
      <SelectField
        form={form}
        name="role"
        label={t('team:access.role')}
        icon={ROLE_ICONS[role]}
        hint={t(`team:roleDescriptions.${role}`)}
        options={options}
      />
      {isPropertyScopedRole(role) && <PropertyScopeField form={form} />}
      {role === 'Vendor' && <VendorCompanyField form={form} />}
    </>
  );
}
