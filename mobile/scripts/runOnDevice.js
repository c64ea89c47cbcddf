// `npm run android` and `npm run ios`. Further arguments go to `expo run:<platform>`.
const { EXPO_CLI, requireCatalogUrl, run, stop } = require('./commands');

const KEYSTORE_SETTINGS = [
  'FIRSTFANS_KEYSTORE',
  'FIRSTFANS_KEYSTORE_PASSWORD',
  'FIRSTFANS_KEY_ALIAS',
  'FIRSTFANS_KEY_PASSWORD',
];

const [platform, ...options] = process.argv.slice(2);
const isRelease = /--(variant|configuration)[ =]release/i.test(options.join(' '));

requireCatalogUrl({ isRelease });

const unset = KEYSTORE_SETTINGS.filter((name) => !process.env[name]);
if (platform === 'android' && isRelease && unset.length > 0) {
  stop(`Set ${unset.join(', ')} to sign the release (see docs/device.md).`);
}

run(process.execPath, [EXPO_CLI, `run:${platform}`, ...options]);
