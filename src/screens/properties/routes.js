import { PropertiesScreen } from './PropertiesScreen';

export const propertyRoutes = [
  { name: 'Properties', component: PropertiesScreen, permission: 'editProperty' },
];
