import Bold from '@firstfans/mobile/assets/fonts/Outfit-Bold.ttf';
import ExtraBold from '@firstfans/mobile/assets/fonts/Outfit-ExtraBold.ttf';
import Medium from '@firstfans/mobile/assets/fonts/Outfit-Medium.ttf';
import Regular from '@firstfans/mobile/assets/fonts/Outfit-Regular.ttf';
import SemiBold from '@firstfans/mobile/assets/fonts/Outfit-SemiBold.ttf';
import { Fonts } from '@firstfans/mobile/src/theme/theme';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** On a phone these are linked into the app. */
export const FONT_FILES = {
  [Fonts.regular]: Regular,
  [Fonts.medium]: Medium,
  [Fonts.semiBold]: SemiBold,
  [Fonts.bold]: Bold,
  [Fonts.extraBold]: ExtraBold,
  MaterialDesignIcons,
};
