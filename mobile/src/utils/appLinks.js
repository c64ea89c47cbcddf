export const LINK_PREFIX = 'firstfans://';

/** Each screen's path, after the prefix in a link and after the slash in the preview. */
const PATHS = {
  Home: '',
  Discover: 'discover',
  MyTeams: 'teams',
  GameDay: 'game-day',
  Reminders: 'reminders',
  Widgets: 'widgets',
  Team: 'team/:id',
  Promotion: 'promo/:id',
  Venue: 'venue/:id',
  Collection: 'collection/:id',
  City: 'city/:id',
};

export const pathTo = (screen, id) => PATHS[screen].replace(':id', () => encodeURIComponent(id));

/** linkTo('Promotion', id) is "firstfans://promo/<id>". */
export const linkTo = (screen, id) => LINK_PREFIX + pathTo(screen, id);

const HOME = { name: 'Home' };

/** The screen that a path names, as a route. A malformed path means Home. */
export const routeAt = (path) => {
  const [first = '', id, ...rest] = path.split(/[?#]/)[0].split('/').filter(Boolean);
  const pattern = first.toLowerCase() + (id ? '/:id' : '');
  const name = Object.keys(PATHS).find((screen) => PATHS[screen] === pattern);
  if (!name || rest.length > 0) return HOME;
  try {
    return id ? { name, params: { id: decodeURIComponent(id) } } : { name };
  } catch {
    return HOME;
  }
};
