const path = require('node:path');

const DEVICE_SERVICES = path.join(__dirname, 'src', 'services', 'device');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // The plugin also inlines every process.env value that it meets, so libraries are kept from it.
      test: (file) => Boolean(file?.startsWith(DEVICE_SERVICES)),
      plugins: [['module:react-native-dotenv', { allowlist: ['CATALOG_URL'] }]],
    },
  ],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
