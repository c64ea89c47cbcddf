import { Dimensions } from 'react-native';

// Text that is part of a picture caps its size on a phone: icons, monograms, tab labels, the
// countdown's digits and the widget previews.
const SCALED_TEXT =
  '[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *, [role="img"] *)';

/** Stands in for a phone's text size setting, which react-native-web does not have. */
export const enlargeText = (fontScale) => {
  const report = () => Object.assign(Dimensions.get('window'), { fontScale });
  report();
  Dimensions.addEventListener('change', report);

  const style = document.createElement('style');
  style.textContent = `${SCALED_TEXT} { zoom: ${fontScale}; }`;
  document.head.append(style);
};
