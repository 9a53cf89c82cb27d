export const createRoutes = [];
