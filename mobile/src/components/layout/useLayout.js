import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutFor } from '../../theme/layout';

export const useLayout = () => {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return { ...layoutFor(window, insets), insets, fontScale: window.fontScale };
};
