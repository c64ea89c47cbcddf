// Builds both release bundles with the same two steps that Gradle and Xcode run.
const fs = require('node:fs');
const path = require('node:path');
const { APP_ROOT, EXPO_CLI, requireCatalogUrl, run, stop } = require('./commands');
const { straySources } = require('./straySources');

const REACT_NATIVE = require.resolve('react-native/package.json');
const HERMESC = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json', { paths: [REACT_NATIVE] })),
  'hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

const bundle = (platform) => {
  const folder = path.join(APP_ROOT, 'build', platform);
  const [script, map, bytecode] = ['js', 'js.map', 'hbc'].map((ending) =>
    path.join(folder, `index.${ending}`),
  );
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { recursive: true });

  const command = [
    ['--require', require.resolve('./noNetworkProbe')],
    [EXPO_CLI, 'export:embed'],
    ['--platform', platform],
    ['--dev', 'false'],
    ['--minify', 'false'],
    ['--entry-file', path.join(APP_ROOT, 'index.js')],
    ['--bundle-output', script],
    ['--sourcemap-output', map],
    ['--assets-dest', folder],
  ];
  run(process.execPath, command.flat(), { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' });

  const strays = straySources(JSON.parse(fs.readFileSync(map, 'utf8')));
  if (strays.length > 0) stop(`The ${platform} bundle must not hold ${strays.join(', ')}.`);

  run(HERMESC, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, script]);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`mobile/build/${platform}/index.hbc: ${megabytes} MB`);
};

requireCatalogUrl({ isRelease: true });
['android', 'ios'].forEach(bundle);
