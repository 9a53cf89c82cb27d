export const homeRoutes = [];
