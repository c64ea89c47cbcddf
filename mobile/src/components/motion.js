import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { Motion } from '../theme/theme';

let isMotionReduced = false;

export const followMotionSetting = () => {
  const note = (isReduced) => {
    isMotionReduced = isReduced;
  };
  AccessibilityInfo.isReduceMotionEnabled().then(note);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', note);
  return () => subscription.remove();
};

/** Springs an Animated value, or sets it at once for a fan who has asked for less motion. */
export const springTo = (value, toValue, { from, spring = Motion.spring, onEnd } = {}) => {
  if (isMotionReduced) {
    value.setValue(toValue);
    onEnd?.();
    return;
  }
  if (from !== undefined) value.setValue(from);
  const useNativeDriver = Platform.OS !== 'web';
  Animated.spring(value, { ...spring, toValue, useNativeDriver }).start(() => onEnd?.());
};
