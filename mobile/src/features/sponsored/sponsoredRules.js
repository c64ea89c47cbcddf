import { DAY } from '@firstfans/contract';

const MOST_ON_A_SCREEN = 2;

/** A screen's cards. When there are more than it may show, they take turns by the day. */
export const sponsoredFor = (catalog, placement, now) => {
  const cards = catalog.sponsoredCards().filter((card) => card.placement === placement);
  const turn = cards.length > MOST_ON_A_SCREEN ? Math.floor(now / DAY) % cards.length : 0;
  return [...cards.slice(turn), ...cards.slice(0, turn)].slice(0, MOST_ON_A_SCREEN);
};
