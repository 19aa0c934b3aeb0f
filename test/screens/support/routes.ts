import { readdirSync } from 'node:fs';

/** Layouts and Expo Router's special files, such as `+not-found`, have no path of their own. */
const isRouteFile = (file) => /\.tsx?$/.test(file) && !/(^|\/)[_+]/.test(file);

/** Converts `(tabs)/index.tsx` to `/`, and `catch/[id].tsx` to `/catch/[id]`. */
function convertToRoute(file) {
  const segments = file.replace(/\.tsx?$/, '').split('/');
  return `/${segments.filter((name) => name !== 'index' && !name.startsWith('(')).join('/')}`;
}

export function listRoutes() {
  return readdirSync('app', { recursive: true }).filter(isRouteFile).map(convertToRoute);
}

/** Returns the route that serves `pathname`. A static route takes precedence over a dynamic one. */
export function matchRoute(pathname) {
  const routes = listRoutes();
  if (routes.includes(pathname)) return pathname;
  return routes.find((route) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname),
  );
}

export function flattenScreens(screens) {
  return screens.flatMap((screen) => [screen, ...flattenScreens(screen.children ?? [])]);
}

export function listUnreachedRoutes(screens) {
  const reachedRoutes = new Set(flattenScreens(screens).map(({ route }) => route));
  return listRoutes().filter((route) => !reachedRoutes.has(route));
}
