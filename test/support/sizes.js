export const SIZES = {
  'small-phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'phone-sideways': { width: 844, height: 390 },
  'tablet-upright': { width: 744, height: 1133 },
  tablet: { width: 1180, height: 820 },
  'large-tablet': { width: 1366, height: 1024 },
};
