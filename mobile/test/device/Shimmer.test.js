import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Shimmer from '../../src/services/device/Shimmer';

const BONE = { width: 200, height: 40 };

const renderShimmer = async (isMotionReduced) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  render(
    <Shimmer>
      <View testID="bone" style={BONE} />
    </Shimmer>,
  );
  await act(async () => {});
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the sweep covers the shapes, which takes our patch to the library', async () => {
  await renderShimmer(false);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: BONE } });
  const { style } = screen.UNSAFE_getByType(LinearGradient).props;
  expect(style).toMatchObject({ position: 'absolute', top: 0, bottom: 0 });
});

test('the shapes stay as they are for a fan who has asked for less motion', async () => {
  await renderShimmer(true);
  expect(screen.root.props.testID).toBe('bone');
});
