import { Dimensions } from 'react-native';

// Icons, monograms, tab labels and the countdown's digits cap their size on a phone, and are the
// only text hidden from screen readers.
const SCALED_TEXT = '[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *)';

/** Stands in for a phone's text size setting, which react-native-web does not have. */
export const enlargeText = (fontScale) => {
  const report = () => Object.assign(Dimensions.get('window'), { fontScale });
  report();
  Dimensions.addEventListener('change', report);

  const style = document.createElement('style');
  style.textContent = `${SCALED_TEXT} { zoom: ${fontScale}; }`;
  document.head.append(style);
};
