import { androidTree } from '../../../dev/widgets/androidTree';
import { WIDGET_STATES } from '../../../dev/widgets/widgetStates';
import { WIDGET_NAMES } from '../../src/services/widgetStore';
import { Fonts } from '../../src/theme/theme';

const SIZES = [
  { width: 0, height: 0 },
  { width: 110, height: 110 },
  { width: 250, height: 70 },
  { width: 364, height: 170, fontScale: 2 },
  { width: 840, height: 360 },
];

const nodesOf = (tree) => [tree, ...tree.children.flatMap(nodesOf)];
const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text ?? []);
const rowsOf = (tree) => nodesOf(tree).find(({ type }) => type === 'ListWidget')?.children ?? [];
const leavesOf = (value) =>
  value && typeof value === 'object' ? Object.values(value).flatMap(leavesOf) : [value];

const draw = (state, widget, size) =>
  androidTree({ ...WIDGET_STATES[state], widgetName: WIDGET_NAMES[widget], ...size });

test.each(Object.keys(WIDGET_STATES))('"%s" makes trees that Android can draw', (state) => {
  for (const tree of SIZES.flatMap((size) => ['next', 'week'].map((w) => draw(state, w, size)))) {
    const nodes = nodesOf(tree);
    // Two tap targets outside a list would cancel each other.
    const targets = nodes.filter(({ props }) => props.clickAction);
    expect(targets).toEqual([tree, ...rowsOf(tree)]);
    for (const { props } of targets) {
      expect(props).toMatchObject({
        clickAction: 'OPEN_URI',
        clickActionData: { uri: expect.stringMatching(/^firstfans:\/\//) },
        accessibilityLabel: expect.stringMatching(/\w/),
      });
    }
    const values = nodes.flatMap(({ props }) => leavesOf(props));
    expect(values.filter((value) => [undefined, null, NaN].includes(value))).toEqual([]);
    const fonts = nodes.flatMap(({ props }) => props.fontFamily ?? []);
    expect([...Object.values(Fonts), 'MaterialDesignIcons']).toEqual(expect.arrayContaining(fonts));
  }
});

test.each([
  ['Never opened', 'Open FirstFans to get started', 'firstfans://'],
  ['Unreadable', 'Open FirstFans to refresh', 'firstfans://'],
  ['Over 7 days old', 'Open FirstFans to refresh', 'firstfans://'],
  ['No follows', 'Follow a team to see its promos', 'firstfans://discover'],
  ['No promos', 'No promos announced', 'firstfans://teams'],
  ['An empty week', 'THU, JAN 28', expect.stringContaining('firstfans://promo/CHI')],
])('"%s" says "%s" on both widgets', (state, text, uri) => {
  for (const tree of [draw(state, 'next'), draw(state, 'week')]) {
    expect(textsOf(tree)).toContain(text);
    expect(tree.props.clickActionData).toEqual({ uri });
  }
});

test('"Special ticket required" is never what gives way', () => {
  for (const size of SIZES) {
    expect(textsOf(draw('Special ticket', 'next', size))).toContain('Special ticket required');
    expect(textsOf(draw('Special ticket', 'week', size))).toContain('Special ticket required');
  }
});

test.each([
  [70, 1, '+5 more'],
  [100, 2, '+4 more'],
  [125, 3, '+3 more'],
  [170, 4, '+2 more'],
  [360, 4, '+2 more'],
])('a week %i dp high shows %i rows and "%s"', (height, count, more) => {
  const tree = draw('A busy week', 'week', { width: 364, height });
  expect(rowsOf(tree)).toHaveLength(count);
  expect(textsOf(tree)).toContain(more);
});

test("text grows on a tablet and with the fan's text size", () => {
  const titleSize = (size) =>
    nodesOf(draw('No promos', 'next', size)).findLast(({ props }) => props.text).props.fontSize;
  expect(titleSize({ width: 170, height: 170 })).toBe(16);
  expect(titleSize({ width: 170, height: 170, fontScale: 1.25 })).toBe(20);
  expect(titleSize({ width: 280, height: 280 })).toBe(24);
});
