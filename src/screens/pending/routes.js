export const pendingRoutes = [];
