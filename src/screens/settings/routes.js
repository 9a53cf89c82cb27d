export const settingsRoutes = [];
export const restrictedRoutes = [];
