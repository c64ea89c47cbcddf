import { patch } from '../../collections.js';
import { TAGS } from '../identities.js';
import { skipOutdated } from '../outdated.js';
import { applyWholeRecords } from '../wholeRecords.js';
import { DETAILS, followsTitle } from './details.js';
import { isLeftBehind, linkToGame } from './homeGames.js';

/** Applies the promotions of catalog JSON. A detail edited there counts as typed. */
export const planPromotionRecords = (records, context) => {
  const { draft } = context;
  applyWholeRecords('promotions', records, context, (promotion, origin) => {
    const current = draft.promotions.get(promotion.id);
    if (isLeftBehind(promotion, current, context)) {
      skipOutdated(context, origin, 'promotions', current);
      return;
    }
    const gameId = promotion.gameId ?? current?.gameId;
    draft.put('promotions', linkToGame(patch(promotion, { gameId }), context));
    const isEdited = (field) =>
      current && promotion[field] !== current[field] && !followsTitle(field, promotion);
    for (const field of DETAILS.filter(isEdited)) {
      draft.remember('promotions', promotion.id, TAGS.typedField, field);
    }
  });
};
