export const vendorRoutes = [];
