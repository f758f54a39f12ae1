import {
  addDays,
  DEFAULT_TURN_DAYS,
  findRow,
  listTemplateItems,
  schema,
  TURN_FIELDS,
} from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { buildCreateTurnAction } from '../../services/turns/buildCreateTurnAction';
import { assertNoActiveTurn, splitUnitLabels } from '../../services/turns/unitLabels';
import { selectActiveTurnStates } from '../../store/slices/turnSelectors';
import { selectProperties, selectWorkspaceState } from '../../store/slices/workspaceSelectors';
import { TAP_SIZE } from '../../theme';
import { Button, FormScreen, SelectField, TextField } from '../common';
import { TURN_FORM_PARSERS, TurnFields } from './TurnFields';

function parseUnits(text, field) {
  const units = splitUnitLabels(text);
  // An empty list is parsed as one empty label, which fails the `required` rule.
  return schema.array(TURN_FIELDS.unit)(units.length > 0 ? units : [''], field);
}

function getDefaultReadyDate(property, moveOutDate) {
  return addDays(moveOutDate, property?.defaultTurnDays ?? DEFAULT_TURN_DAYS);
}

/** Starts a turn for each unit entered. Without `initialProperty` the user has to choose one. */
export function NewTurnForm({ initialProperty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showToast = useToast();
  const today = useToday(initialProperty?.id);
  const properties = useSelector(selectProperties);
  const workspaceState = useSelector(selectWorkspaceState);
  const activeTurnStates = useSelector(selectActiveTurnStates);
  const [isReadyDateEdited, setIsReadyDateEdited] = useState(false);

  const form = useAppForm({
    defaultValues: {
      propertyId: initialProperty?.id ?? null,
      unit: '',
      moveOutDate: today,
      readyDate: getDefaultReadyDate(initialProperty, today),
      moveInDate: null,
      techId: null,
      accessNote: '',
    },
    parsers: { ...TURN_FORM_PARSERS, propertyId: schema.id, unit: parseUnits },
    async onSubmit({ unit: units, ...fields }) {
      assertNoActiveTurn(activeTurnStates, fields.propertyId, units);
      const actions = units.map((unit) =>
        buildCreateTurnAction(workspaceState, { ...fields, unit }),
      );
      await sync.submitActions(actions);
      if (actions.length === 1) {
        navigation.replace('TurnDetail', { turnId: actions[0].args.id });
      } else {
        showToast(t('turns:form.started', { count: actions.length }));
        navigation.popTo('Main', { screen: 'Board' });
      }
    },
  });
  const [propertyId, unitText] = useWatch({ control: form.control, name: ['propertyId', 'unit'] });
  const unitCount = splitUnitLabels(unitText).length;
  const itemCount = listTemplateItems(workspaceState, propertyId, 'punch').length;

  function updateReadyDate() {
    if (isReadyDateEdited) return;
    const property = findRow(properties, form.getValues('propertyId'));
    form.setValue('readyDate', getDefaultReadyDate(property, form.getValues('moveOutDate')));
  }

  function handlePropertyChange(newPropertyId) {
    if (newPropertyId !== propertyId) form.setValue('techId', null);
    updateReadyDate();
  }

  return (
    <FormScreen
      form={form}
      title={t('turns:form.newTitle')}
      submitLabel={t('turns:form.start', { count: Math.max(unitCount, 1) })}
      headerAction={
        <Button
          isCompact
          variant="link"
          label={t('board:menu.routes.Import')}
          accessibilityLabel={t('turns:form.import')}
          onPress={() => navigation.replace('Import')}
        />
      }
    >
      <SelectField
        form={form}
        name="propertyId"
        icon="business-outline"
        label={t('turns:fields.property')}
        hint={propertyId && t('turns:form.templateHint', { count: itemCount })}
        options={properties.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={handlePropertyChange}
      />
      <TextField
        multiline
        form={form}
        name="unit"
        minHeight={TAP_SIZE}
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('turns:fields.units')}
        placeholder={t('turns:form.unitsPlaceholder')}
        hint={t('turns:form.unitsHint')}
      />
      <TurnFields
        form={form}
        propertyId={propertyId}
        onMoveOutChange={updateReadyDate}
        onReadyDateChange={() => setIsReadyDateEdited(true)}
      />
    </FormScreen>
  );
}
