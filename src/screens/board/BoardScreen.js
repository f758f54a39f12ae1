import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../components/common';

export function BoardScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader isRoot title={t('common:tabs.Board')} />} />;
}
