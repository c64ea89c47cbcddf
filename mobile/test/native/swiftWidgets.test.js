import { WIDGET_STATES } from '../../../dev/widgets/widgetStates';
import { openSnapshot, SNAPSHOT_VERSION } from '../../src/features/widgets/snapshot';
import { NOTICES } from '../../src/features/widgets/widgetCards';
import { MAX_ROWS } from '../../src/features/widgets/widgetWeek';
import { WIDGET_NAMES } from '../../src/services/widgetStore';
import { Colors } from '../../src/theme/theme';
import { captures, filesIn, read } from './projects';

const swift = (name) => read(`ios/FirstFansWidgets/${name}.swift`);
const pairs = (text, pattern) => [...text.matchAll(pattern)].map(([, key, value]) => [key, value]);

const STRUCTS = Object.fromEntries(
  pairs(swift('Snapshot'), /struct (\w+): Decodable \{([^}]+)\}/g).map(([name, body]) => [
    name,
    Object.fromEntries(pairs(body, /^ {2}(?:let|var) (\w+): (\S+)$/gm)),
  ]),
);

const SCALARS = {
  String: (value) => typeof value === 'string',
  Int: Number.isInteger,
  Double: Number.isFinite,
};

/** Where Swift's decoder would fail on a value, or would pass over a key. */
const misfits = (type, value, at) => {
  if (type === undefined) return at.endsWith('.icon') ? [] : [`${at} is unknown`];
  if (type.endsWith('?')) return value === undefined ? [] : misfits(type.slice(0, -1), value, at);
  if (value === undefined) return [`${at} is missing`];
  if (type in SCALARS) return SCALARS[type](value) ? [] : [`${at} is no ${type}`];
  if (type.startsWith('[')) return value.flatMap((item) => misfits(type.slice(1, -1), item, at));
  return Object.keys({ ...STRUCTS[type], ...value }).flatMap((key) =>
    misfits(STRUCTS[type][key], value[key], `${at}.${key}`),
  );
};

test.each([
  ...Object.entries(WIDGET_STATES).map(([state, { text }]) => [state, text]),
  ...filesIn('test/widgets/formats', /\.json$/).map((file) => [file, read(file)]),
])("%s fits Swift's shapes, key for key", (name, text) => {
  expect(misfits('Snapshot', openSnapshot(text), 'snapshot')).toEqual([]);
});

test('a key that only one side has is noticed', () => {
  expect(misfits('Badge', { text: 1, colour: '', textColor: '' }, 'badge')).toEqual([
    'badge.text is no String',
    'badge.color is missing',
    'badge.colour is unknown',
  ]);
});

test("the few values that Swift holds itself are JavaScript's", () => {
  expect(swift('Snapshot')).toContain(`readableVersion = ${SNAPSHOT_VERSION}\n`);
  expect(swift('Snapshot')).toContain(`maxRows = ${MAX_ROWS}\n`);
  expect(captures(swift('FirstFansWidgetBundle'), /kind: "(\w+)"/g)).toEqual(
    Object.values(WIDGET_NAMES),
  );
  for (const { title, symbol, link } of [NOTICES.neverOpened, NOTICES.outOfDate]) {
    expect(swift('SnapshotProvider')).toContain(`notice("${title}", symbol: "${symbol}")`);
    expect(swift('SnapshotProvider')).toContain(`link: "${link}"`);
  }
  const palette = Object.fromEntries(pairs(swift('Theme'), /let (\w+) = Color\(hex: "(.+)"\)/g));
  expect(palette.gold).toBeDefined();
  expect(Colors).toMatchObject(palette);
});

test.each([
  ['iosWidgetStore', /Module\.swift$/],
  ['androidWidgets', /Module\.kt$/],
])('%s calls just what the native module defines', (caller, nativeFile) => {
  const native = read(filesIn('modules/widget-bridge', nativeFile)[0]);
  const [name] = captures(native, /\bName\("(\w+)"\)/g);
  expect(read('src/services/device/widgetBridge.js')).toContain(`('${name}')`);
  expect(captures(read(`src/services/device/${caller}.js`), /widgetBridge\.(\w+)\(/g)).toEqual(
    captures(native, /AsyncFunction\("(\w+)"\)/g),
  );
});
