export const SPORT_LOOKS = {
  baseball: { label: 'Baseball', icon: 'baseball' },
  basketball: { label: 'Basketball', icon: 'basketball' },
  football: { label: 'Football', icon: 'football' },
  hockey: { label: 'Hockey', icon: 'hockey-puck' },
  soccer: { label: 'Soccer', icon: 'soccer' },
};

export const monogramOf = (team) =>
  team.abbreviation ??
  team.name
    .trim()
    .split(/\s+/, 3)
    .map(([initial]) => initial.toUpperCase())
    .join('');

/** "vs Minnesota Timberwolves" for a game or promo, "at …" when away; undefined when not known. */
export const opponentText = (event) =>
  event.opponent && `${(event.game ?? event).isHome === false ? 'at' : 'vs'} ${event.opponent}`;

/** "Chicago Bulls vs Minnesota Timberwolves" */
export const matchupText = (event) =>
  [event.team.name, opponentText(event)].filter(Boolean).join(' ');

/** "Bulls" for the Chicago Bulls. A soccer club's city is often all of its name. */
export const shortTeamName = ({ name, city, sport }) =>
  sport !== 'soccer' && name.startsWith(`${city} `) ? name.slice(city.length + 1) : name;
