import { parseString } from 'xml2js';
import { version } from '../../package.json';
import { ANDROID_ART } from '@firstfans/dev/brand/androidArt.cjs';
import { WIDGET_NAMES } from '../../src/services/widgetStore';
import { Colors, Fonts } from '../../src/theme/theme';
import { LINK_PREFIX } from '../../src/utils/appLinks';
import { captures, exists, filesIn, read } from './projects';

const MAIN = 'android/app/src/main';

const readXml = (file) => {
  let root;
  const attrNameProcessors = [(name) => name.replace('android:', '')];
  parseString(read(file), { explicitRoot: false, attrNameProcessors }, (error, parsed) => {
    if (error) throw error;
    root = parsed;
  });
  return root;
};

const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const [application] = manifest.application;
const [activity] = application.activity;
const gradle = read('android/app/build.gradle');
const names = (elements) => elements.map(({ $ }) => $.name.split('.').pop());

test('the widgets have the same names in JavaScript, Kotlin and the manifest', () => {
  const widgets = Object.values(WIDGET_NAMES);
  expect(application.receiver.map(({ $ }) => $.name)).toEqual(widgets.map((w) => `.widgets.${w}`));
  for (const name of widgets) {
    const source = read(`${MAIN}/java/app/firstfans/widgets/${name}.kt`);
    expect(source).toContain('package app.firstfans.widgets');
    expect(source).toContain(`class ${name} : RNWidgetProvider()`);
  }
  const [bridge] = filesIn('modules/widget-bridge/android/src', /\.kt$/);
  expect(read(bridge)).toContain('"app.firstfans.widgets.$widgetName"');
});

test('each widget is updated, resizable, and shown in the picker', () => {
  for (const receiver of application.receiver) {
    expect(names(receiver['intent-filter'][0].action)).toContain('APPWIDGET_UPDATE');
    const { $ } = readXml(`${MAIN}/res/${receiver['meta-data'][0].$.resource.slice(1)}.xml`);
    expect($).toMatchObject({
      description: expect.any(String),
      previewImage: expect.any(String),
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: '1800000',
    });
  }
  expect(application.service.map(({ $ }) => $)).toContainEqual({
    name: 'com.reactnativeandroidwidget.RNWidgetCollectionService',
    permission: 'android.permission.BIND_REMOTEVIEWS',
  });
});

test('every resource that is referred to exists', () => {
  const files = filesIn(`${MAIN}/res`, /\.\w+$/);
  const declared = files.flatMap((file) => {
    const [, kind, name] = file.match(/res\/([a-z]+)[^/]*\/(\w+)/);
    const root = file.endsWith('.xml') && readXml(file);
    if (kind !== 'values') return `${kind}/${name}`;
    return Object.entries(root).flatMap(([type, all]) => all.map(({ $ }) => `${type}/${$.name}`));
  });
  // AppCompat and the widget library supply those that are filtered out.
  const referred = filesIn(MAIN, /\.(xml|kt)$/)
    .flatMap((file) => captures(read(file), /(?:@|\bR\.)([a-z]+[/.]\w+)/g))
    .map((name) => name.replace('.', '/'))
    .filter((name) => !/^(\w+\/abc_|layout\/rn_widget$)/.test(name));
  const needed = [...referred, 'drawable/ic_notification'];
  expect(needed.filter((name) => !declared.includes(name))).toEqual([]);
});

test('the icons match the brand mark, and the colours and fonts match the theme', () => {
  for (const [file, xml] of Object.entries(ANDROID_ART)) {
    expect(read(`${MAIN}/res/${file}`)).toBe(xml);
  }
  for (const { $, _: value } of readXml(`${MAIN}/res/values/colors.xml`).color) {
    expect(value).toBe(Colors[$.name]);
  }
  const [assets] = captures(gradle, /assets\.srcDirs \+= file\("(.+)"\)/g);
  const fonts = Object.values(Fonts).map((font) => `android/app/${assets}/fonts/${font}.ttf`);
  expect(fonts.filter(exists)).toEqual(fonts);
});

test('one activity takes every link, in any orientation and window size', () => {
  const view = activity['intent-filter'].find(({ action }) => names(action).includes('VIEW'));
  expect(`${view.data[0].$.scheme}://`).toBe(LINK_PREFIX);
  expect(names(view.category)).toEqual(['DEFAULT', 'BROWSABLE']);
  expect(activity.$).toMatchObject({ launchMode: 'singleTask', resizeableActivity: 'true' });
  expect(activity.$.screenOrientation).toBeUndefined();
  expect(application.$.enableOnBackInvokedCallback).toBe('false');
});

test('the app asks only for the permissions that it uses', () => {
  const permissions = manifest['uses-permission'];
  expect(names(permissions.filter(({ $ }) => !$['tools:node']))).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(names(permissions.filter(({ $ }) => $['tools:node'] === 'remove'))).toEqual(
    expect.arrayContaining(['ACCESS_FINE_LOCATION', 'SCHEDULE_EXACT_ALARM']),
  );
});

test('a release has our id and version, no plain HTTP, and no key from the repository', () => {
  expect(gradle).toContain('applicationId "app.firstfans"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(application.$.usesCleartextTraffic).toBe('false');
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password ['"]/);
});
