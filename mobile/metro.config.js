const { getDefaultConfig } = require('expo/metro-config');
const { catalogUrlProblem, loadCatalogUrl } = require('./scripts/catalogUrl');

const config = getDefaultConfig(__dirname);
const catalogUrl = loadCatalogUrl();

// The address is inlined, and Metro's cache would otherwise keep an earlier one.
config.cacheVersion = `${config.cacheVersion} ${catalogUrl}`;

// Every bundle starts here, so a release made straight from Gradle or Xcode is checked too.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entryFiles, options, ...rest) => {
  const problem = catalogUrlProblem(catalogUrl, { isRelease: !options.dev });
  if (problem) throw new Error(problem);
  return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
