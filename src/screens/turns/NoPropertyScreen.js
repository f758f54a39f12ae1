import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScreenHeader, ScrollContent } from '../../components/common';
import { useWritePermission } from '../../hooks/usePermission';

/** Replaces the New Turn form until the workspace has a property. */
export function NoPropertyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreateProperty = useWritePermission('manageProperties');
  const addButton = canCreateProperty && (
    <Button
      icon="add"
      label={t('properties:add')}
      onPress={() => navigation.replace('PropertyForm')}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('turns:form.newTitle')} />} actions={addButton}>
      <ScrollContent isRefreshable>
        <EmptyState
          icon="business"
          title={t('turns:form.noProperty.title')}
          message={t(`turns:form.noProperty.${canCreateProperty ? 'message' : 'askManager'}`)}
        />
      </ScrollContent>
    </Screen>
  );
}
