import { ScheduleScreen } from './ScheduleScreen';

export const scheduleRoutes = [
  { name: 'Schedule', component: ScheduleScreen, permission: 'viewTurnDetails' },
];
