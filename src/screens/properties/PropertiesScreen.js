import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  GroupedRow,
  List,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useWritePermission } from '../../hooks/usePermission';
import { selectActiveTurnCounts } from '../../store/slices/propertySelectors';
import { selectProperties } from '../../store/slices/workspaceSelectors';

export function PropertiesScreen({ navigation }) {
  const { t } = useTranslation();
  const properties = useFocusedSelector(selectProperties);
  const activeTurnCounts = useFocusedSelector(selectActiveTurnCounts);
  const canCreate = useWritePermission('manageProperties');

  return (
    <Screen
      header={<ScreenHeader title={t('properties:title')} />}
      actions={
        canCreate && (
          <Button
            icon="add"
            label={t('properties:add')}
            onPress={() => navigation.navigate('PropertyForm')}
          />
        )
      }
    >
      <List
        data={properties}
        emptyState={
          <EmptyState
            icon="business"
            title={t('properties:empty.title')}
            message={t('properties:empty.message')}
          />
        }
        renderItem={({ item: property, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === properties.length - 1}>
            <ListRow
              icon="business-outline"
              title={property.name}
              subtitle={[
                t('properties:unitCount', { count: property.unitCount }),
                t('turns:activeTurnCount', { count: activeTurnCounts[property.id] }),
              ].join(' · ')}
              onPress={() => navigation.navigate('Property', { propertyId: property.id })}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
