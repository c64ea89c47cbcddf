import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutFor } from '../../theme/layout';

export const useLayout = () => {
  const { fontScale } = useWindowDimensions();
  // After a background launch, the window's own dimensions miss an iPad's split-view resizes.
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return { ...layoutFor({ width, height, fontScale }, insets), insets, fontScale };
};
