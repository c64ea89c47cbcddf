import { findFocusedRoute } from '@react-navigation/native';
import { LINK_PREFIX, pathTo, routeAt } from '../utils/appLinks';
import { TABS, tabWithRoot } from './tabs';

/** The screen that Back leads to after a link, where that is not Home. */
const PARENTS = {
  Reminders: 'MyTeams',
  Widgets: 'MyTeams',
  Collection: 'Discover',
  City: 'Discover',
};

const tabRouteFor = (route) => {
  const tab = tabWithRoot(route.name) ?? tabWithRoot(PARENTS[route.name] ?? 'Home');
  const routes = route.name === tab.root ? [route] : [{ name: tab.root }, route];
  return { name: tab.name, state: { index: routes.length - 1, routes } };
};

const stateFor = (route) => ({ routes: [tabRouteFor(route)] });

export const routeOfLink = (url) =>
  routeAt(url.toLowerCase().startsWith(LINK_PREFIX) ? url.slice(LINK_PREFIX.length) : '');

/** Shows a route in its own tab, in place of whatever was open over that tab's first screen. */
export const showInOwnTab = (container, route) => {
  const { name, state } = tabRouteFor(route);
  const tabs = container.getRootState();
  const index = TABS.findIndex((tab) => tab.name === name);
  // Keeping the first route keeps that screen mounted, with its scroll position and typed text.
  const first = tabs.routes[index].state?.routes[0] ?? state.routes[0];
  const stack = { ...state, routes: [first, ...state.routes.slice(1)] };
  container.resetRoot({
    ...tabs,
    routes: tabs.routes.map((tab, at) => (at === index ? { ...tab, state: stack } : tab)),
  });
  container.navigate(name);
};

// Links reach the navigator through the inbox, because React Navigation stops waiting for the
// launch link after 150 ms and drops any that arrives before it is ready.
export const createLinking = (inbox) => ({
  prefixes: [LINK_PREFIX],
  getInitialURL: inbox.take,
  subscribe: () => undefined,
  getStateFromPath: (path) => stateFor(routeAt(path)),
  getPathFromState: (state) => {
    const { name, params } = findFocusedRoute(state);
    return `/${pathTo(TABS.find((tab) => tab.name === name)?.root ?? name, params?.id)}`;
  },
});
