/** For each kind, the fields that hold the id of another record, and that record's kind. */
export const REFERENCES = {
  venues: {},
  teams: { venueId: 'venues' },
  games: { teamId: 'teams', venueId: 'venues' },
  promotions: { teamId: 'teams', gameId: 'games' },
  sponsoredCards: {},
};

/** The venue of a game or promotion. `records[kind]` are Maps by id. */
const venueOf = ({ venueId, gameId, teamId }, records) =>
  records.venues.get(venueId ?? (records.games.get(gameId) ?? records.teams.get(teamId)).venueId);

export const zoneOf = (record, records) => venueOf(record, records).timezone;
