const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { catalogUrlProblem, loadCatalogUrl } = require('./catalogUrl');

const APP_ROOT = path.join(__dirname, '..');
const EXPO_CLI = require.resolve('expo/bin/cli');

const stop = (message) => {
  console.error(message);
  process.exit(1);
};

const requireCatalogUrl = (build) => {
  const problem = catalogUrlProblem(loadCatalogUrl(), build);
  if (problem) stop(problem);
};

/** Runs a program in the app's folder, and ends this script too if it fails. */
const run = (program, args, env) => {
  const { status, error } = spawnSync(program, args, {
    cwd: APP_ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
  });
  if (error) stop(error.message);
  if (status !== 0) process.exit(status ?? 1);
};

module.exports = { APP_ROOT, EXPO_CLI, requireCatalogUrl, run, stop };
