import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { Screen, ScreenHeader } from '../common';

/** The My Tasks screen around one role's list. `summary` follows today's date in the header. */
export function TasksFrame({ summary, children }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const subtitle = [formatWeekdayDate(useToday()), summary].filter(Boolean).join(' · ');
  return (
    <Screen header={<ScreenHeader isRoot title={t('common:tabs.MyTasks')} subtitle={subtitle} />}>
      {children}
    </Screen>
  );
}
