import {
  compareGames,
  comparePromos,
  compareText,
  resolveGame,
  resolvePromotion,
} from '@firstfans/contract';
import { chunk, indexById } from '../../utils/lists';
import { collectionPiece, guidePiece, highlightsPiece, ownersPiece, teamPiece } from './pieces';

const DAYS_PER_READ = 3;

const compareIds = (a, b) => compareText(a.id, b.id);

const perPiece = (derive) => {
  const results = new WeakMap();
  return (piece) => {
    if (!results.has(piece)) results.set(piece, derive(piece));
    return results.get(piece);
  };
};

// Editions with the same directory share this, so a small change leaves other pieces' work standing.
const indexDirectory = perPiece((directory) => {
  const teams = indexById(directory.teams ?? []);
  const venues = indexById(directory.venues ?? []);
  return {
    teams,
    venues,
    // By id, as the order in which they arrived differs from phone to phone.
    sponsoredCards: [...(directory.sponsoredCards ?? [])].sort(compareIds),
    gamesIn: perPiece(({ games = [] }) =>
      games.flatMap((game) => resolveGame(game, { teams, venues }) ?? []).sort(compareGames),
    ),
    resolvePromos: perPiece(({ games, promotions = [] }) => {
      const linked = indexById(games ?? promotions.flatMap(({ game }) => game ?? []));
      return promotions
        .flatMap((promotion) => resolvePromotion(promotion, { teams, venues, games: linked }) ?? [])
        .sort(comparePromos);
    }),
  };
});

const teamsByName = perPiece(({ teams = [] }) =>
  [...teams].sort(
    (a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()) || compareIds(a, b),
  ),
);

/**
 * The catalog as rules and screens see it. Games and promos come resolved (see the contract) and in
 * date order, and each stays the same object until its piece or the directory changes.
 */
export const createIndexedCatalog = ({ directory, pieceNamed, pieceNames }) => {
  const { teams, venues, sponsoredCards, gamesIn, resolvePromos } = indexDirectory(directory);
  const seenPromos = new Map();

  const promosIn = perPiece((piece) => {
    const promos = resolvePromos(piece);
    promos.forEach((promo) => seenPromos.set(promo.id, promo));
    return promos;
  });

  const promosOf = (teamId) => promosIn(pieceNamed(teamPiece(teamId)));

  const findPromo = (id) => {
    const owner = pieceNamed(ownersPiece(id)).promotions?.find((entry) => entry.id === id);
    return owner && promosOf(owner.teamId).find((promo) => promo.id === id);
  };

  /** The first `count` promos of a category that `accepts` passes, reading no further than that. */
  const collection = (category, { fromDay, accepts, count }) => {
    const names = pieceNames()
      .filter((name) => name.startsWith(collectionPiece(category, '')))
      .filter((name) => name >= collectionPiece(category, fromDay))
      .sort();
    let found = [];
    for (const days of chunk(names, DAYS_PER_READ)) {
      const pieces = days.map(pieceNamed);
      found = found.concat(pieces.flatMap(promosIn).filter(accepts));
      const isStillOnDisk = pieces.some((piece) => !piece.promotions);
      if (found.length >= count || isStillOnDisk) break;
    }
    return found.slice(0, count);
  };

  return {
    teams: () => teamsByName(directory),
    team: (id) => teams.get(id),
    /** Without its guide, like the venue of a game or promo. */
    venue: (id) => venues.get(id),
    venueWithGuide: (id) =>
      venues.has(id)
        ? {
            parkingLots: [],
            stands: [],
            ...venues.get(id),
            ...pieceNamed(guidePiece(id)).venues?.[0],
          }
        : undefined,
    sponsoredCards: () => sponsoredCards,
    gamesOf: (teamId) => gamesIn(pieceNamed(teamPiece(teamId))),
    promosOf,
    promo: (id) => seenPromos.get(id) ?? findPromo(id),
    highlightsOn: (day) => promosIn(pieceNamed(highlightsPiece(day))),
    collection,
  };
};
