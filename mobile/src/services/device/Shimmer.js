import { useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { Colors } from '../../theme/theme';

const SWEEP_MILLIS = 1200;

const Shimmer = ({ children }) => {
  const { width } = useWindowDimensions();
  const [mayMove, setMayMove] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setMayMove(!isReduced));
  }, []);

  // The library measures its shapes only once, so it starts again when the window changes.
  return (
    <SkeletonPlaceholder
      key={width}
      enabled={mayMove}
      speed={SWEEP_MILLIS}
      backgroundColor={Colors.card}
      highlightColor={Colors.floating}
    >
      {children}
    </SkeletonPlaceholder>
  );
};

export default Shimmer;
