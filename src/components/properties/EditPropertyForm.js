import { PROPERTY_FIELDS, schema } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { pickChangedFields } from '../../services/pickChangedFields';
import { FormScreen, SwitchField } from '../common';
import { PROPERTY_FORM_PARSERS, PropertyFields } from './PropertyFields';

export function EditPropertyForm({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showToast = useToast();
  const [initialValues] = useState(() => schema.object(PROPERTY_FIELDS)(property, 'property'));

  const form = useAppForm({
    defaultValues: {
      ...initialValues,
      unitCount: String(initialValues.unitCount),
      defaultTurnDays: String(initialValues.defaultTurnDays),
    },
    parsers: PROPERTY_FORM_PARSERS,
    async onSubmit(values) {
      const fields = pickChangedFields(values, initialValues);
      if (Object.keys(fields).length > 0) {
        await sync.submitActions([
          { type: 'updateProperty', args: { propertyId: property.id, fields } },
        ]);
        showToast(t('properties:form.saved'));
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('properties:form.editTitle')} submitLabel={t('common:save')}>
      <PropertyFields form={form} />
      <SwitchField
        form={form}
        name="skipsStallForFutureBookings"
        label={t('properties:fields.skipsStall')}
        hint={t('properties:fields.skipsStallHint')}
      />
    </FormScreen>
  );
}
