/** Maps `fondly://` links to the routes that declare a `path`. The first route stays beneath them. */
export function createLinking(routes) {
  const pathsByName = routes.filter(({ path }) => path).map(({ name, path }) => [name, path]);
  return {
    prefixes: ['fondly://'],
    config: { initialRouteName: routes[0].name, screens: Object.fromEntries(pathsByName) },
  };
}
