import { DAY } from '@firstfans/contract';
import { everyView } from '../support/everyView';
import { SMALL_CATALOG } from '../support/smallCatalog';
import { failing } from '../support/testStorage';
import { createCacheRig, swept, titleOf } from './cacheRig';

const views = everyView(SMALL_CATALOG);
const title = titleOf('bobblehead');
const TITLE = 'Mascot Bobblehead Night';

const DAMAGE = {
  lost: () => undefined,
  'cut short': (text) => text.slice(0, -1),
  'overwritten with zeros': (text) => '\0'.repeat(text.length),
  'other JSON': () => '{}',
};

test.each(Object.keys(DAMAGE))('any piece that is %s is not shown but fetched', async (how) => {
  const whole = createCacheRig();
  const expected = await (await whole.launchAndRefresh()).read(views);
  for (const [key, text] of whole.disk) {
    const disk = new Map(whole.disk).set(key, DAMAGE[how](text));
    const cache = whole.launch(disk);
    expect([expected, undefined]).toContainEqual(await cache.read(views));
    await cache.refresh();
    expect(await cache.read(views)).toEqual(expected);
    expect(await whole.launch(disk).read(views)).toEqual(expected);
  }
});

test('a delta that meets a damaged piece fetches everything in the same refresh', async () => {
  const rig = createCacheRig();
  await rig.launchAndRefresh();
  rig.disk.delete([...rig.disk.keys()].find((key) => key.startsWith('team/bulls')));
  rig.feed.edit('promotions', 'bobblehead', { title: 'Renamed' });
  await rig.launchAndRefresh();
  expect(rig.requests()).toEqual(['full', 'delta', 'full']);
  expect(await rig.launch().read(title)).toBe('Renamed');
});

test('a cache that failed to open is shown once it opens, with the server down', async () => {
  const rig = createCacheRig();
  await rig.launchAndRefresh();
  rig.gate = failing('read');
  const cache = rig.launch();
  expect(await cache.read(title)).toBeUndefined();
  rig.gate = () => {};
  rig.feed.tamper = () => Promise.reject(new Error('No answer'));
  await expect(cache.refresh()).rejects.toThrow('No answer');
  expect(await cache.read(title)).toBe(TITLE);
});

test('a rule that trips over a piece still on disk is run again with it', async () => {
  const rig = createCacheRig();
  await rig.launchAndRefresh();
  expect(await rig.launch().read((catalog) => catalog.promosOf('bulls')[0].title)).toBe(TITLE);
});

describe('on a full disk', () => {
  test('a first download is still shown', async () => {
    const rig = Object.assign(createCacheRig(), { gate: failing('write') });
    expect(await (await rig.launchAndRefresh()).read(title)).toBe(TITLE);
  });

  test.each([
    ['a delta', 0],
    ['the weekly fetch', 7 * DAY],
  ])('%s is shown, takes no space, and is stored once there is some', async (_, later) => {
    const rig = createCacheRig();
    const cache = await rig.launchAndRefresh();
    const before = new Map(rig.disk);
    let room = 1500;
    rig.gate = ({ type, bytes }) => {
      if (type === 'write' && (room -= bytes) < 0) throw new Error('The disk is full.');
    };
    rig.now += later;
    rig.feed.edit('promotions', 'bobblehead', { title: 'Renamed' });
    await cache.refresh();
    expect(await cache.read(title)).toBe('Renamed');
    await swept();
    expect(rig.disk).toEqual(before);

    room = Infinity;
    await cache.refresh();
    expect(await rig.launch().read(title)).toBe('Renamed');
  });
});
