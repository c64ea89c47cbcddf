import journeys, { atSize } from '../playwright.config.js';
import { SIZES } from '../support/sizes.js';

export default {
  ...journeys,
  testDir: import.meta.dirname,
  projects: Object.keys(SIZES).map((name) => atSize(name)),
};
