// How the catalog is cut up so that each screen reads little. A piece is a small catalog of its
// own, `{ [kind]: entries }`, and a record is filed in every piece that has a use for it.
import { hashText } from '../../utils/hashText';

const OWNER_PIECES = 127;

/** Every team and sponsored card, and every venue without its guide. */
export const DIRECTORY_PIECE = 'directory';
export const guidePiece = (venueId) => `guide/${venueId}`;
export const teamPiece = (teamId) => `team/${teamId}`;
export const highlightsPiece = (day) => `highlights/${day}`;
export const collectionPiece = (category, day) => `collection/${category}/${day}`;
/** Says which team a game or promotion belongs to, when only its id is known. */
export const ownersPiece = (id) => `owners/${hashText(id) % OWNER_PIECES}`;

const inDirectory = (record) => [[DIRECTORY_PIECE, record]];

const withTeam = (record) => [
  [teamPiece(record.teamId), record],
  [ownersPiece(record.id), { id: record.id, teamId: record.teamId }],
];

/** For each kind, a record's `[piece, entry]` pairs. */
export const PLACES = {
  teams: inDirectory,
  sponsoredCards: inDirectory,
  venues: ({ bagPolicy, parking, accessibility, parkingLots, stands, ...venue }) => [
    [DIRECTORY_PIECE, venue],
    [
      guidePiece(venue.id),
      { id: venue.id, bagPolicy, parking, accessibility, parkingLots, stands },
    ],
  ],
  games: withTeam,
  // Lists that span teams carry each promotion's game, so that they need no team's piece.
  promotions: (promotion, game) => {
    const listed = { ...promotion, game };
    return [
      ...withTeam(promotion),
      [collectionPiece(promotion.category, promotion.date), listed],
      ...(promotion.highlighted ? [[highlightsPiece(promotion.date), listed]] : []),
    ];
  },
};
