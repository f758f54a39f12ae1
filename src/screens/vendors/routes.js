import { VendorJobScreen } from './VendorJobScreen';
import { VendorsScreen } from './VendorsScreen';

export const vendorRoutes = [
  { name: 'Vendors', component: VendorsScreen, permission: 'manageVendors' },
  { name: 'VendorJob', component: VendorJobScreen, permission: 'advanceVendorStatus' },
];
