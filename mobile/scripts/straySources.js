/** The files of a source map that belong to dev/, server/ or a test folder of this repository. */
const straySources = ({ sources }) =>
  sources
    .map((source) => source.replaceAll('\\', '/'))
    .filter((source) => /^\/?(dev|server|((mobile|contract)\/)?test)\//.test(source));

module.exports = { straySources };
