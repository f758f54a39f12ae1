import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, ListRow, Notice, SectionedList } from '../common';

function TemplateItemRow({ item, onEdit }) {
  const { t } = useTranslation();
  const photoProps = item.photoRequired && {
    label: `${item.label}, ${t('properties:item.photoRequired')}`,
    trailing: <Badge icon="camera" tone="info" label={t('properties:item.photoBadge')} />,
  };
  return <ListRow title={item.label} onPress={onEdit && (() => onEdit(item))} {...photoProps} />;
}

/**
 * A template's items by area. Without `onEdit` the rows are read-only.
 * @param {{kind: 'punch'|'inspection', groups: {area: string, items: object[]}[], onEdit?: (item: object) => void}} props
 */
export function TemplateItemList({ kind, groups, onEdit }) {
  const { t } = useTranslation();
  const sections = groups.map(({ area, items }) => ({
    title: area,
    detail: t('properties:itemCount', { count: items.length }),
    items,
  }));
  return (
    <SectionedList
      sections={sections}
      renderRow={(item) => <TemplateItemRow item={item} onEdit={onEdit} />}
      ListHeaderComponent={
        onEdit && groups.length > 0 ? (
          <Notice tone="info" message={t(`properties:templates.${kind}.scope`)} />
        ) : null
      }
      emptyState={
        <EmptyState
          icon="list"
          title={t('properties:editor.emptyTitle')}
          message={t('properties:editor.emptyMessage')}
        />
      }
    />
  );
}
