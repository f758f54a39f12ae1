export const historyRoutes = [];
