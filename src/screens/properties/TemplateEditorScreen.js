import { findRow } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ChecklistItemSheet } from '../../components/checklists/ChecklistItemSheet';
import { EditTemplateItemSheet } from '../../components/checklists/EditTemplateItemSheet';
import { PasteItemsSheet } from '../../components/checklists/PasteItemsSheet';
import { TemplateItemList } from '../../components/checklists/TemplateItemList';
import { TemplateReorderList } from '../../components/checklists/TemplateReorderList';
import { useTemplate } from '../../components/checklists/useTemplate';
import {
  Button,
  IconButton,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { useWritePermission } from '../../hooks/usePermission';
import { selectProperties } from '../../store/slices/workspaceSelectors';

export function TemplateEditorScreen({ route }) {
  const { propertyId, kind } = route.params;
  const { t } = useTranslation();
  const property = findRow(useSelector(selectProperties), propertyId);
  const canEdit = useWritePermission('editProperty');
  const template = useTemplate(propertyId, kind);
  // view, add, paste or reorder.
  const [mode, setMode] = useState('view');
  const [editedItem, setEditedItem] = useState(null);

  const title = t(`properties:templates.${kind}.title`);
  if (!property) return <MissingRecordScreen title={title} />;

  const { groups } = template;
  const areas = groups.map(({ area }) => area);
  const isReordering = canEdit && mode === 'reorder';
  const resetMode = () => setMode('view');

  const header = (
    <ScreenHeader title={title} subtitle={property.name}>
      {canEdit && !isReordering && groups.length > 0 && (
        <IconButton
          icon="swap-vertical"
          label={t('properties:reorder.start')}
          onPress={() => setMode('reorder')}
        />
      )}
    </ScreenHeader>
  );
  const actions = isReordering ? (
    <Button icon="checkmark" label={t('common:done')} onPress={resetMode} />
  ) : (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="clipboard-outline"
        label={t('properties:paste.open')}
        accessibilityLabel={t('properties:paste.title')}
        onPress={() => setMode('paste')}
      />
      <Button icon="add" label={t('properties:editor.newItem')} onPress={() => setMode('add')} />
    </>
  );

  return (
    <Screen header={header} actions={canEdit && actions}>
      {isReordering ? (
        <TemplateReorderList groups={groups} onReorder={template.reorderItems} />
      ) : (
        <TemplateItemList
          kind={kind}
          groups={groups}
          onEdit={canEdit ? setEditedItem : undefined}
        />
      )}
      {mode === 'add' && (
        <ChecklistItemSheet
          title={t('properties:editor.newItem')}
          submitLabel={t('properties:editor.add')}
          areas={areas}
          defaultValues={{ area: template.lastArea, label: '', photoRequired: false }}
          onSubmit={(item) => template.addItems([item])}
          onClose={resetMode}
        />
      )}
      {mode === 'paste' && (
        <PasteItemsSheet areas={areas} onSubmit={template.addItems} onClose={resetMode} />
      )}
      {editedItem && (
        <EditTemplateItemSheet
          item={editedItem}
          areas={areas}
          onSave={template.updateItem}
          onDelete={template.deleteItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}
