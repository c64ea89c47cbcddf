import Color from 'color';
import { hashText } from '../utils/hashText';
import { Colors } from './theme';

const STAND_BY_COLORS = ['#1D5FA8', '#17704A', '#A32638', '#6B3FA0', '#B4530A', '#0F6F7D'];
const READABLE = 4.6;
const VISIBLE = 3;
const WASH_STRENGTH = 0.6;

const card = Color(Colors.card);
const white = Color(Colors.text);
const gold = Color(Colors.gold);
const underWatermark = (color) => color.mix(white, Color(Colors.watermark).alpha());

const blendUntil = (color, toward, isEnough) => {
  let blended = color;
  while (!isEnough(blended)) blended = blended.mix(toward, 0.05);
  return blended.hex();
};

const derive = (color) => {
  const isPale = color.contrast(white) < VISIBLE;
  return {
    badge: isPale ? color.hex() : blendUntil(color, card, (c) => c.contrast(white) >= READABLE),
    onBadge: isPale ? Colors.ground : Colors.text,
    wash: blendUntil(
      card.mix(color, WASH_STRENGTH),
      card,
      (c) => underWatermark(c).contrast(gold) >= READABLE,
    ),
    stripe: blendUntil(color, color.lightness(75), (c) => c.contrast(card) >= VISIBLE),
  };
};

const derived = new Map();

/**
 * A team's colour, adjusted for each use: `onBadge` reads on `badge`; gold, white and soft text
 * read on `wash`; `stripe` stands out on a card.
 */
export const teamColors = (team) => {
  const hex = team.color ?? STAND_BY_COLORS[hashText(team.id) % STAND_BY_COLORS.length];
  if (!derived.has(hex)) derived.set(hex, derive(Color(hex)));
  return derived.get(hex);
};
