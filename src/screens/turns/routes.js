export const turnRoutes = [];
