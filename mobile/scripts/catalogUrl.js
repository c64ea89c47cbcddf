const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE = path.join(__dirname, '..', '.env');

/** From the environment, else from .env. It is left in the environment, where Babel looks first. */
const loadCatalogUrl = (envFile = ENV_FILE) => {
  const saved = fs.existsSync(envFile)
    ? parseEnv(new TextDecoder().decode(fs.readFileSync(envFile)))
    : {};
  process.env.CATALOG_URL ||= saved.CATALOG_URL ?? '';
  return process.env.CATALOG_URL;
};

/** One line that says what to do, or undefined when the address suits the build. */
const catalogUrlProblem = (url, { isRelease }) => {
  if (!url) {
    return "Set CATALOG_URL to your catalog server's address, in the environment or in mobile/.env.";
  }
  if (!/^https?:\/\/\S+$/i.test(url) || !URL.canParse(url)) {
    return 'Set CATALOG_URL to a whole address, such as https://catalog.example.com.';
  }
  if (isRelease && new URL(url).protocol !== 'https:') {
    return 'Set CATALOG_URL to an https:// address: a release refuses plain HTTP.';
  }
  return undefined;
};

module.exports = { catalogUrlProblem, loadCatalogUrl };
