import { getUnitKey, removeUnitPrefix, schema, TURN_FIELDS } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { pickChangedFields } from '../../services/pickChangedFields';
import { assertNoActiveTurn } from '../../services/turns/unitLabels';
import { selectActiveTurnStates } from '../../store/slices/turnSelectors';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';
import { FormScreen, TextField } from '../common';
import { TURN_FORM_PARSERS, TurnFields } from './TurnFields';

export function EditTurnForm({ turn }) {
  const { id: turnId, propertyId } = turn;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showToast = useToast();
  const property = useSelector(selectPropertiesById)[propertyId];
  const activeTurnStates = useSelector(selectActiveTurnStates);
  const [initialValues] = useState(() => schema.object(TURN_FIELDS)(turn, 'turn'));

  const form = useAppForm({
    defaultValues: { ...initialValues, reason: '' },
    parsers: {
      ...TURN_FORM_PARSERS,
      unit: (text, field) => TURN_FIELDS.unit(removeUnitPrefix(text.trim()), field),
      reason: (text, field, { readyDate }) =>
        readyDate === initialValues.readyDate ? '' : schema.note(text, field),
    },
    async onSubmit({ reason, ...values }) {
      if (getUnitKey({ propertyId, unit: values.unit }) !== getUnitKey(turn))
        assertNoActiveTurn(activeTurnStates, propertyId, [values.unit]);
      const fields = pickChangedFields(values, initialValues);
      if (Object.keys(fields).length > 0) {
        await sync.submitActions([{ type: 'updateTurn', args: { turnId, fields, reason } }]);
        showToast(t('turns:form.saved'));
      }
      navigation.goBack();
    },
  });
  const readyDate = useWatch({ control: form.control, name: 'readyDate' });

  return (
    <FormScreen
      form={form}
      title={t('turns:form.editTitle')}
      subtitle={property.name}
      submitLabel={t('common:save')}
    >
      <TextField
        form={form}
        name="unit"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('turns:fields.unit')}
      />
      <TurnFields form={form} propertyId={propertyId}>
        {readyDate !== initialValues.readyDate && (
          <TextField
            multiline
            form={form}
            name="reason"
            label={t('turns:fields.reason')}
            hint={t('turns:form.reasonHint')}
          />
        )}
      </TurnFields>
    </FormScreen>
  );
}
