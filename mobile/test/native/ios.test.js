import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';
import { version } from '../../package.json';
import { Fonts } from '../../src/theme/theme';
import { LINK_PREFIX } from '../../src/utils/appLinks';
import { APP_ROOT, captures, exists, filesIn, read } from './projects';

const SHARED_SOURCE = 'modules/widget-bridge/ios/SharedSnapshot.swift';

const projectText = read('ios/FirstFans.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const inProject = (file) => path.posix.join('ios', file);
const readPlist = (file) => plist.parse(read(file));

const [app, widgets] = objects[rootObject].targets.map((id) => {
  const target = objects[id];
  const phases = target.buildPhases.map((phase) => objects[phase]);
  const filesOf = (isa) =>
    phases
      .find((phase) => phase.isa === isa)
      .files.map((file) => inProject(objects[objects[file].fileRef].path));
  const settings = objects[target.buildConfigurationList].buildConfigurations.map(
    (configuration) => objects[configuration].buildSettings,
  );
  return {
    ...target,
    id,
    phases,
    settings,
    sources: filesOf('PBXSourcesBuildPhase'),
    resources: filesOf('PBXResourcesBuildPhase'),
    info: readPlist(inProject(settings[0].INFOPLIST_FILE)),
  };
});

test('the project refers only to objects and files that exist', () => {
  expect(captures(projectText, /\b([0-9A-F]{24})\b/g).filter((id) => !objects[id])).toEqual([]);
  const files = Object.values(objects)
    .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '<group>')
    .map((reference) => inProject(reference.path));
  const images = filesIn('ios/FirstFans/Images.xcassets', /Contents\.json$/).flatMap((file) =>
    (JSON.parse(read(file)).images ?? []).map(({ filename }) => path.join(file, '..', filename)),
  );
  expect([...files, ...images].filter((file) => !exists(file))).toEqual([]);
});

test('the extension compiles all its Swift and the shared store', () => {
  expect(widgets.productType).toBe('com.apple.product-type.app-extension');
  expect(widgets.info.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
  expect([...widgets.sources].sort()).toEqual([
    ...filesIn('ios/FirstFansWidgets', /\.swift$/),
    SHARED_SOURCE,
  ]);
});

test('the app depends on the extension, and embeds it before bundling JavaScript', () => {
  expect(app.dependencies.map((id) => objects[id].target)).toEqual([widgets.id]);
  const embed = app.phases.find(({ dstSubfolderSpec }) => dstSubfolderSpec === 13);
  expect(embed.files.map((id) => objects[id].fileRef)).toEqual([widgets.productReference]);
  const bundling = app.phases.findIndex(({ name }) => name?.startsWith('Bundle React Native'));
  expect(app.phases.indexOf(embed)).toBeLessThan(bundling);
});

describe.each([
  ['app.firstfans', app],
  ['app.firstfans.widgets', widgets],
])('%s', (bundleId, target) => {
  test('has the same versions, devices and App Group in both configurations', () => {
    const appGroups = captures(read(SHARED_SOURCE), /appGroup = "(.+)"/g);
    expect(target.settings).toHaveLength(2);
    for (const settings of target.settings) {
      expect(settings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: bundleId,
        MARKETING_VERSION: version,
        CURRENT_PROJECT_VERSION: app.settings[0].CURRENT_PROJECT_VERSION,
        TARGETED_DEVICE_FAMILY: '1,2',
      });
      expect(readPlist(inProject(settings.CODE_SIGN_ENTITLEMENTS))).toEqual({
        'com.apple.security.application-groups': appGroups,
      });
    }
  });

  test('gives its reason for using shared defaults', () => {
    const privacy = readPlist(target.resources.find((file) => file.endsWith('.xcprivacy')));
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });
});

test('each target copies and registers the fonts that it draws with', () => {
  const widgetFonts = captures(read('ios/FirstFansWidgets/Theme.swift'), /custom\("(.+?)"/g);
  expect(widgets.info.UIAppFonts).toEqual(widgetFonts.map((font) => `${font}.ttf`));
  // The icon font is copied by its pod.
  const appFonts = [...Object.values(Fonts), 'MaterialDesignIcons'].sort();
  expect(app.info.UIAppFonts).toEqual(appFonts.map((font) => `${font}.ttf`));

  const copies = (fonts) => expect.arrayContaining(fonts.map((font) => `assets/fonts/${font}.ttf`));
  expect(widgets.resources).toEqual(copies(widgetFonts));
  expect(app.resources).toEqual(copies(Object.values(Fonts)));
});

test("links come through Expo's scene delegate", () => {
  const expo = path.relative(APP_ROOT, path.dirname(require.resolve('expo/package.json')));
  const delegate = read(`${expo}/ios/AppDelegates/ExpoAppSceneDelegate.swift`);
  const { UISceneConfigurations } = app.info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(delegate).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  expect(read('ios/FirstFans/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(`${app.info.CFBundleURLTypes[0].CFBundleURLSchemes}://`).toBe(LINK_PREFIX);
});

test('the app multitasks, refreshes in the background and refuses plain HTTP', () => {
  expect(app.info.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(app.info.UIRequiresFullScreen).toBeUndefined();
  const { UIColorName, UIImageName } = app.info.UILaunchScreen;
  for (const asset of [`${UIColorName}.colorset`, `${UIImageName}.imageset`]) {
    expect(exists(`ios/FirstFans/Images.xcassets/${asset}`)).toBe(true);
  }
  expect(app.info).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    NSLocationDefaultAccuracyReduced: true,
  });
});
