import { findRow, listTemplateItems, TEMPLATE_KINDS } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  DestructiveRow,
  FactGrid,
  ListRow,
  MissingRecordScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
} from '../../components/common';
import { DeletePropertySheet } from '../../components/properties/DeletePropertySheet';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useWritePermission } from '../../hooks/usePermission';
import { describeTimeZone } from '../../services/properties/timeZones';
import { selectActiveTurnCounts } from '../../store/slices/propertySelectors';
import { selectProperties, selectWorkspaceState } from '../../store/slices/workspaceSelectors';

const ICONS_BY_KIND = { punch: 'checkmark-circle-outline', inspection: 'clipboard-outline' };

function TemplateRow({ propertyId, kind, onPress }) {
  const { t } = useTranslation();
  const items = listTemplateItems(useSelector(selectWorkspaceState), propertyId, kind);
  const photoCount = items.filter(({ photoRequired }) => photoRequired).length;
  const details = [t('properties:itemCount', { count: items.length })];
  if (photoCount > 0) details.push(t('properties:photoCount', { count: photoCount }));
  return (
    <ListRow
      icon={ICONS_BY_KIND[kind]}
      tone="info"
      title={t(`properties:templates.${kind}.title`)}
      subtitle={details.join(' · ')}
      onPress={onPress}
    />
  );
}

export function PropertyScreen({ navigation, route }) {
  const { propertyId } = route.params;
  const { t } = useTranslation();
  const property = findRow(useSelector(selectProperties), propertyId);
  const activeTurnCount = useFocusedSelector(selectActiveTurnCounts)[propertyId];
  const canEdit = useWritePermission('editProperty');
  const canDelete = useWritePermission('manageProperties');
  const [isDeleting, setIsDeleting] = useState(false);
  if (!property) return <MissingRecordScreen title={t('turns:fields.property')} />;

  const facts = [
    { label: t('properties:fields.address'), value: property.address, isWide: true },
    { label: t('properties:fields.unitCount'), value: String(property.unitCount) },
    { label: t('properties:fields.activeTurns'), value: String(activeTurnCount) },
    { label: t('properties:fields.turnDays'), value: String(property.defaultTurnDays) },
    { label: t('properties:fields.timeZone'), value: describeTimeZone(t, property.timeZone) },
  ];
  const actions = canEdit && (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="create-outline"
        label={t('properties:edit')}
        accessibilityLabel={t('properties:form.editTitle')}
        onPress={() => navigation.navigate('PropertyForm', { propertyId })}
      />
      <Button
        icon="add"
        label={t('properties:startTurn')}
        onPress={() => navigation.navigate('TurnForm', { propertyId })}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={property.name} />} actions={actions}>
      <ScrollContent isRefreshable>
        <FactGrid facts={facts} />
        <Section title={t('properties:checklists')}>
          <RowGroup>
            {TEMPLATE_KINDS.map((kind) => (
              <TemplateRow
                key={kind}
                propertyId={propertyId}
                kind={kind}
                onPress={() => navigation.navigate('TemplateEditor', { propertyId, kind })}
              />
            ))}
          </RowGroup>
        </Section>
        {canDelete && (
          <DestructiveRow
            icon="trash-outline"
            title={t('properties:delete.action')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ScrollContent>
      {isDeleting && (
        <DeletePropertySheet
          property={property}
          activeTurnCount={activeTurnCount}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
