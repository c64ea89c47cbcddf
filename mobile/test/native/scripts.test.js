import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { catalogUrlProblem } from '../../scripts/catalogUrl';
import { straySources } from '../../scripts/straySources';
import { APP_ROOT } from './projects';

const PLAIN = 'http://127.0.0.1:4000';
const SECURE = 'https://catalog.example.com';
const REFUSAL = 'Set CATALOG_URL to an https:// address: a release refuses plain HTTP.';

const node = (args, env) =>
  spawnSync(process.execPath, args, { cwd: APP_ROOT, env, encoding: 'utf8' });

test.each([
  ['', false, expect.stringContaining('mobile/.env')],
  ['catalog.example.com', false, expect.stringContaining('a whole address')],
  [PLAIN, true, REFUSAL],
  [PLAIN, false, undefined],
  [SECURE, true, undefined],
])('CATALOG_URL "%s", release: %s', (url, isRelease, problem) => {
  expect(catalogUrlProblem(url, { isRelease })).toEqual(problem);
});

test.each([
  'scripts/bundle.js',
  'scripts/runOnDevice.js android --variant release',
  'scripts/runOnDevice.js ios --configuration=Release',
])('%s refuses plain HTTP in one line', (command) => {
  const result = node(command.split(' '), { CATALOG_URL: PLAIN });
  expect(result).toMatchObject({ status: 1, stdout: '', stderr: `${REFUSAL}\n` });
});

test('Metro refuses it too, whoever starts it, and keys its cache by the address', () => {
  const script = `
    const config = require('./metro.config');
    console.log(config.cacheVersion);
    config.transformer.getTransformOptions([], { dev: false }).catch((e) => console.log(e.message));`;
  expect(node(['-e', script], { CATALOG_URL: PLAIN }).stdout).toContain(`${PLAIN}\n${REFUSAL}\n`);
});

test('the address comes from the environment, else from a .env file as editors save it', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'firstfans-env-'));
  const file = path.join(folder, '.env');
  fs.writeFileSync(file, `\uFEFFCATALOG_URL="${SECURE}"\r\n`);
  const args = ['-p', "require('./scripts/catalogUrl').loadCatalogUrl(process.argv[1])", file];
  const loaded = [{}, { CATALOG_URL: PLAIN }].map((env) => node(args, env).stdout.trim());
  fs.rmSync(folder, { recursive: true });
  expect(loaded).toEqual([SECURE, PLAIN]);
});

test('a bundle may hold nothing from dev/ or a test folder', () => {
  const strays = ['/dev/preview/services.js', '/test/support/records.js', '/mobile/test/a.js'];
  const shipped = ['/mobile/App.js', '/contract/src/text.js', '/node_modules/expo/dev/index.js'];
  expect(straySources({ sources: [...shipped, ...strays] })).toEqual(strays);
});
