import { DEFAULT_TURN_DAYS, listTemplateItems, schema, TEMPLATE_KINDS } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { createId } from '../../services/createId';
import { buildTemplateItemActions } from '../../services/properties/buildTemplateItemActions';
import { listStarterItems } from '../../services/properties/starterTemplates';
import { getDeviceTimeZone } from '../../services/properties/timeZones';
import { selectProperties, selectWorkspaceState } from '../../store/slices/workspaceSelectors';
import { FormScreen, SelectField } from '../common';
import { PROPERTY_FORM_PARSERS, PropertyFields } from './PropertyFields';

/** Returns the `SelectField` options for a new property's templates, each with its `itemsByKind`. */
function useTemplateSources() {
  const { t } = useTranslation();
  const properties = useSelector(selectProperties);
  const workspaceState = useSelector(selectWorkspaceState);

  function createSource(option, listItems) {
    const itemsByKind = { punch: listItems('punch'), inspection: listItems('inspection') };
    const description = TEMPLATE_KINDS.map((kind) =>
      t(`properties:templates.${kind}.itemCount`, { count: itemsByKind[kind].length }),
    ).join(' · ');
    return { itemsByKind, description, ...option };
  }

  return [
    createSource(
      { value: 'starter', icon: 'sparkles-outline', label: t('properties:sources.starter') },
      (kind) => listStarterItems(t, kind),
    ),
    ...properties.map(({ id, name }) =>
      createSource(
        { value: id, icon: 'copy-outline', label: t('properties:sources.copy', { name }) },
        (kind) => listTemplateItems(workspaceState, id, kind),
      ),
    ),
    {
      value: 'empty',
      icon: 'document-outline',
      label: t('properties:sources.empty'),
      description: t('properties:sources.emptyHint'),
      itemsByKind: { punch: [], inspection: [] },
    },
  ];
}

export function NewPropertyForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const sources = useTemplateSources();

  const form = useAppForm({
    defaultValues: {
      name: '',
      address: '',
      unitCount: '',
      defaultTurnDays: String(DEFAULT_TURN_DAYS),
      timeZone: getDeviceTimeZone(),
      templateSource: 'starter',
    },
    parsers: {
      ...PROPERTY_FORM_PARSERS,
      templateSource: schema.oneOf(sources.map(({ value }) => value)),
    },
    async onSubmit({ templateSource, ...fields }) {
      const propertyId = createId();
      const { itemsByKind } = sources.find(({ value }) => value === templateSource);
      await sync.submitActions([
        { type: 'createProperty', args: { id: propertyId, ...fields } },
        ...TEMPLATE_KINDS.flatMap((kind) =>
          buildTemplateItemActions(itemsByKind[kind], { propertyId, kind }),
        ),
      ]);
      navigation.replace('Property', { propertyId });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('properties:form.newTitle')}
      submitLabel={t('properties:form.create')}
    >
      <PropertyFields form={form} />
      <SelectField
        form={form}
        name="templateSource"
        icon="list-outline"
        label={t('properties:checklists')}
        hint={t('properties:sources.hint')}
        options={sources}
      />
    </FormScreen>
  );
}
