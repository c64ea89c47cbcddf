import { byKind, toIso } from '@firstfans/contract';
import { forEachInSlices } from '../inSlices.js';

// A game may be too old for a full reply, or for a phone to have kept, while its promotion is sent.
const gamesThatMayBeMissing = async ({ records }, calendar, promotions) => {
  const games = new Set();
  await forEachInSlices(promotions, ({ gameId, date }) => {
    const game = records.games.get(gameId);
    if (game && (game.date < date || calendar.isOldGame(game))) games.add(game);
  });
  return games;
};

const replyWith = async (snapshot, calendar, { full, lists, removed }) => {
  const extraGames = await gamesThatMayBeMissing(snapshot, calendar, lists.promotions);
  for (const game of lists.games) extraGames.delete(game);
  return {
    catalogId: snapshot.catalogId,
    asOf: toIso(snapshot.asOf),
    full,
    ...lists,
    games: [...lists.games, ...extraGames],
    removed,
  };
};

export const fullReply = async (snapshot, calendar) => {
  const lists = byKind((kind) => [...snapshot.records[kind].values()]);
  const games = [];
  const promotions = [];
  await forEachInSlices(lists.games, (game) => {
    if (!calendar.isOldGame(game)) games.push(game);
  });
  await forEachInSlices(lists.promotions, (promotion) => {
    if (!calendar.isOldPromotion(promotion)) promotions.push(promotion);
  });
  return replyWith(snapshot, calendar, {
    full: true,
    lists: { ...lists, games, promotions },
    removed: byKind(() => []),
  });
};

export const deltaReply = (snapshot, calendar, since) => {
  const changes = byKind((kind) => {
    const all = snapshot.changes[kind];
    return all.slice(all.findLastIndex(({ stamp }) => stamp <= since) + 1);
  });
  return replyWith(snapshot, calendar, {
    full: false,
    lists: byKind((kind) => changes[kind].map(({ record }) => record).filter(Boolean)),
    removed: byKind((kind) => changes[kind].filter(({ record }) => !record).map(({ id }) => id)),
  });
};
