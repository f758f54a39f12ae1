import { PropertiesScreen } from './PropertiesScreen';
import { PropertyFormScreen } from './PropertyFormScreen';
import { PropertyScreen } from './PropertyScreen';
import { TemplateEditorScreen } from './TemplateEditorScreen';

export const propertyRoutes = [
  { name: 'Properties', component: PropertiesScreen, permission: 'editProperty' },
  { name: 'Property', component: PropertyScreen, permission: 'editProperty' },
  { name: 'PropertyForm', component: PropertyFormScreen, permission: 'editProperty' },
  { name: 'TemplateEditor', component: TemplateEditorScreen, permission: 'editProperty' },
];
