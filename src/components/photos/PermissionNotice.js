import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon, ListRow, RowGroup } from '../common';

/** Says that photo access is denied, and links to the app's page in the system settings. */
export function PermissionNotice() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        role="link"
        aria-live="polite"
        icon="lock-closed"
        tone="warning"
        title={t('photos:permission.title')}
        titleColor="info"
        subtitle={t('photos:permission.message')}
        trailing={<Icon name="open-outline" size={20} color="info" />}
        onPress={() => Linking.openSettings()}
      />
    </RowGroup>
  );
}
