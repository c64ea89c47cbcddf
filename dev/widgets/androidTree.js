import { renderAndroidWidget } from '@firstfans/mobile/src/features/widgets/android/renderAndroidWidget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

/** The tree that the library would hand to Android. */
export const androidTree = (drawing) =>
  buildWidgetTree(renderAndroidWidget({ fontScale: 1, ...drawing }).widget);
