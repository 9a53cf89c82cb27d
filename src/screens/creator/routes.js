export const creatorRoutes = [];
