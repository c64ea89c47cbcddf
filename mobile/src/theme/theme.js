export const Colors = {
  ground: '#060607',
  bar: '#101012',
  card: '#141416',
  control: '#1D1D20',
  floating: '#2A2A2F',
  hairline: '#2A2A2D',
  outline: '#3A3A40',

  gold: '#FFC61A',
  goldTint: '#3A3016',
  selection: '#272317',
  onGold: '#060607',

  text: '#FFFFFF',
  textSoft: '#E3E5E9',
  textMuted: '#A3AAB5',

  warning: '#FFBE7A',
  warningTint: '#33220F',
  danger: '#FF9A94',
  dangerTint: '#3A1517',

  shade: 'rgba(0, 0, 0, 0.32)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  watermark: 'rgba(255, 255, 255, 0.08)',
  ring: 'rgba(255, 255, 255, 0.24)',
  clear: 'transparent',
};

export const Fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

const type = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const TextStyles = {
  numeral: type(Fonts.extraBold, 44, 50),
  hero: type(Fonts.extraBold, 28, 32),
  screenTitle: type(Fonts.bold, 28, 34),
  heading: type(Fonts.bold, 19, 24),
  subheading: type(Fonts.semiBold, 17, 22),
  strong: type(Fonts.semiBold, 15, 20),
  body: type(Fonts.regular, 15, 21),
  caption: type(Fonts.regular, 13, 18),
  label: type(Fonts.medium, 12, 16),
  tag: type(Fonts.semiBold, 12, 16),
  eyebrow: { ...type(Fonts.semiBold, 12, 16), letterSpacing: 1, textTransform: 'uppercase' },
};

export const Space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const Radius = { control: 14, card: 18, ticket: 22, pill: 999 };

export const TOUCH_TARGET = 44;

export const Motion = {
  spring: { damping: 13, stiffness: 220 },
  sheetSpring: { damping: 26, stiffness: 280, overshootClamping: true },
};
