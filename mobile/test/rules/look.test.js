import directory from '@firstfans/server/data/directory.json';
import Color from 'color';
import fc from 'fast-check';
import { layoutFor } from '../../src/theme/layout';
import { teamColors } from '../../src/theme/teamColors';
import { Colors, TextStyles } from '../../src/theme/theme';

const AA = 4.5;
const contrast = (a, b) => Color(a).contrast(Color(b));

const worstContrastOn = (team) => {
  const { badge, onBadge, wash } = teamColors(team);
  const watermarked = Color(wash).mix(Color(Colors.text), Color(Colors.watermark).alpha());
  const onWash = [Colors.text, Colors.textSoft, Colors.gold].map((text) =>
    contrast(text, watermarked),
  );
  return Math.min(contrast(badge, onBadge), ...onWash);
};

test('text is readable on every team in the directory', () => {
  expect(directory.teams.filter((team) => worstContrastOn(team) < AA)).toEqual([]);
});

test('text is readable on any colour a curator may give, or none', () => {
  const color = fc.nat(0xffffff).map((value) => Color(value).hex());
  const team = fc.record({ id: fc.string(), color: fc.option(color, { nil: undefined }) });
  fc.assert(
    fc.property(team, (given) => expect(worstContrastOn(given)).toBeGreaterThanOrEqual(AA)),
    { seed: 10000, numRuns: 500, examples: [[{ color: '#000000' }], [{ color: '#FFFFFF' }]] },
  );
});

test('no text is under 12 points', () => {
  expect(Math.min(...Object.values(TextStyles).map(({ fontSize }) => fontSize))).toBe(12);
});

test.each([
  [599, { hasRail: false, hasTwoPanes: false, sceneWidth: 569 }],
  [600, { hasRail: true, hasTwoPanes: false, sceneWidth: 482 }],
  [839, { hasRail: true, hasTwoPanes: false }],
  [840, { hasRail: true, hasTwoPanes: true }],
])('a window %i wide, less its safe areas, lays out as %j', (width, layout) => {
  expect(layoutFor({ width, height: 800, fontScale: 1 }, { left: 10, right: 20 })).toMatchObject(
    layout,
  );
});
