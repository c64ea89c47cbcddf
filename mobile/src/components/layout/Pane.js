import { createContext, useContext, useMemo } from 'react';
import { READABLE_WIDTH } from '../../theme/layout';
import { Space } from '../../theme/theme';
import { useLayout } from './useLayout';

const NARROWEST_TILE = 136;
const ROOMY_TILE = 190;

const PaneContext = createContext();

export const OpenContext = createContext();

/** Gives `open(screenName, params)`, which shows a screen in the right pane or tab. */
export const useOpen = () => useContext(OpenContext);

/**
 * What a screen knows of the place it is drawn in:
 * - `contentWidth`, and the `margin` on each side of it;
 * - `goBack`, when there is a way back;
 * - in a list that stands beside its detail, `detail`: the route open there, or 'default'.
 */
export const usePane = () => useContext(PaneContext);

/** The id to mark in a list beside a detail pane; `defaultId` is what shows before a choice. */
export const useSelectedId = (screenName, defaultId) => {
  const { detail } = usePane();
  if (detail === 'default') return defaultId;
  return detail?.name === screenName ? detail.params.id : undefined;
};

/** Equal columns of tiles across the pane: two where they fit, more where there is room. */
export const useGrid = () => {
  const room = usePane().contentWidth + Space.md;
  const { fontScale } = useLayout();
  const fitting = (tileWidth) => Math.floor(room / (tileWidth * fontScale + Space.md));
  const columns = Math.max(1, Math.min(2, fitting(NARROWEST_TILE)), fitting(ROOMY_TILE));
  return { columns, itemWidth: Math.floor(room / columns - Space.md) };
};

export const PaneProvider = ({
  width,
  gutter,
  isFullWidth,
  goBack,
  detail,
  isDetail,
  isSheet,
  children,
}) => {
  const layout = useLayout();
  const margin = Math.max(gutter ?? layout.gutter, isFullWidth ? 0 : (width - READABLE_WIDTH) / 2);
  const pane = useMemo(() => {
    const contentWidth = width - 2 * margin;
    return { width, contentWidth, margin, goBack, detail, isDetail, isSheet };
  }, [width, margin, goBack, detail, isDetail, isSheet]);
  return <PaneContext value={pane}>{children}</PaneContext>;
};
