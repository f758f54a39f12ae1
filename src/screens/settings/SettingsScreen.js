import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../components/common';

export function SettingsScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader isRoot title={t('common:tabs.Settings')} />} />;
}
