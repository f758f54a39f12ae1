import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../components/common';

export function InspectionsScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader isRoot title={t('common:tabs.Inspections')} />} />;
}
