import { recordProblem } from '@firstfans/contract';
import { chunk, groupBy, indexById } from '../../utils/lists';
import { ownersPiece, PLACES, teamPiece } from './pieces';

const DIRECTORY_KINDS = ['venues', 'teams', 'sponsoredCards'];
const TEAM_KINDS = ['games', 'promotions'];
const TEAMS_PER_STEP = 20;

const soundOnly = (kind, records = []) => records.filter((record) => !recordProblem(kind, record));

const put = (draft, kind, record, game) =>
  PLACES[kind](record, game).forEach(([piece, entry]) => draft.put(piece, kind, entry));

const drop = (draft, kind, record) =>
  PLACES[kind](record).forEach(([piece]) => draft.drop(piece, kind, record.id));

const isId = (value) => typeof value === 'string';

/** The ids whose cached copies a delta replaces or removes. */
const outdatedIds = (reply, kind) =>
  new Set([
    ...soundOnly(kind, reply[kind]).map(({ id }) => id),
    ...reply.removed[kind].filter(isId),
  ]);

const ownersOf = async (draft, kind, ids) => {
  const pieces = await draft.readBase([...ids].map(ownersPiece));
  return [...pieces.values()]
    .flatMap((piece) => piece[kind] ?? [])
    .filter(({ id }) => ids.has(id))
    .map(({ teamId }) => teamId);
};

/** Files the difference between two states of one team, each `{ games, promotions }` Maps by id. */
const fileTeam = (draft, before, after) => {
  const gameIn = (side, record) => side.games.get(record.gameId);
  for (const kind of TEAM_KINDS) {
    const differs = (record) =>
      before[kind].get(record.id) !== after[kind].get(record.id) ||
      gameIn(before, record) !== gameIn(after, record);
    before[kind].forEach((record) => differs(record) && drop(draft, kind, record));
    after[kind].forEach(
      (record) => differs(record) && put(draft, kind, record, gameIn(after, record)),
    );
  }
};

/** An old game stays for as long as a promotion that is kept takes its details from it. */
const prune = ({ games, promotions }, oldestDay) => {
  promotions.forEach(({ id, date }) => date < oldestDay && promotions.delete(id));
  const linkedIds = new Set([...promotions.values()].map(({ gameId }) => gameId));
  games.forEach(({ id, date }) => date < oldestDay && !linkedIds.has(id) && games.delete(id));
};

/**
 * Files a `/catalog` reply into a draft, skipping unsound records. Each team that it touches also
 * sheds what is dated before `oldestDay`.
 */
export const fileReply = async (draft, reply, oldestDay) => {
  for (const kind of DIRECTORY_KINDS) {
    reply.removed[kind].filter(isId).forEach((id) => drop(draft, kind, { id }));
    soundOnly(kind, reply[kind]).forEach((record) => put(draft, kind, record));
  }

  const incoming = {};
  const outdated = {};
  const teamIds = new Set();
  for (const kind of TEAM_KINDS) {
    incoming[kind] = groupBy(reply[kind], (record) => record?.teamId);
    outdated[kind] = reply.full ? new Set() : outdatedIds(reply, kind);
    const formerOwners = await ownersOf(draft, kind, outdated[kind]);
    [...incoming[kind].keys(), ...formerOwners].forEach((teamId) => teamIds.add(teamId));
  }

  for (const batch of chunk([...teamIds].filter(isId), TEAMS_PER_STEP)) {
    const pieces = await draft.readBase(batch.map(teamPiece));
    for (const teamId of batch) {
      const before = {};
      const after = {};
      for (const kind of TEAM_KINDS) {
        const cached = pieces.get(teamPiece(teamId))?.[kind] ?? [];
        const current = cached
          .filter(({ id }) => !outdated[kind].has(id))
          .concat(soundOnly(kind, incoming[kind].get(teamId)));
        before[kind] = indexById(cached);
        after[kind] = indexById(current);
      }
      prune(after, oldestDay);
      fileTeam(draft, before, after);
    }
    await draft.save(batch.map(teamPiece));
  }
};
