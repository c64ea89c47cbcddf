import { Space } from './theme';

const MEDIUM_FROM = 600;
const EXPANDED_FROM = 840;
const SHORT_UNDER = 480;
const LARGE_TEXT_FROM = 1.5;

export const RAIL_WIDTH = 88;
export const TAB_BAR_HEIGHT = 64;
export const READABLE_WIDTH = 760;
export const PANEL_WIDTH = 520;

/** Every layout decision, from the window's current size and safe-area insets. */
export const layoutFor = ({ width, height, fontScale }, insets) => {
  const hasRail = width >= MEDIUM_FROM;
  const isShort = height < SHORT_UNDER;
  const safeWidth = width - insets.left - insets.right;
  const sceneWidth = safeWidth - (hasRail ? RAIL_WIDTH : 0);
  return {
    hasRail,
    hasTwoPanes: width >= EXPANDED_FROM,
    isShort,
    /** Short for its text, so whatever does not scroll must be kept small. */
    isCramped: height / fontScale < SHORT_UNDER,
    /** Display type is then big enough at a heading's size. */
    hasLargeText: fontScale >= LARGE_TEXT_FROM,
    safeWidth,
    sceneWidth,
    listPaneWidth: Math.round(Math.min(Math.max(sceneWidth * 0.4, 360), 480, sceneWidth / 2)),
    gutter: hasRail && !isShort ? Space.xxl : Space.lg,
  };
};
