import { InspectionScreen } from './InspectionScreen';
import { ReportScreen } from './ReportScreen';
import { TurnInspectionsScreen } from './TurnInspectionsScreen';

export const inspectionRoutes = [
  { name: 'TurnInspections', component: TurnInspectionsScreen, permission: 'viewTurnDetails' },
  { name: 'Inspection', component: InspectionScreen, permission: 'viewTurnDetails' },
  { name: 'Report', component: ReportScreen, permission: 'viewTurnDetails' },
];
