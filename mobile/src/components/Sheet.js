import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { PANEL_WIDTH } from '../theme/layout';
import { Colors, Motion, Radius, Space, TOUCH_TARGET } from '../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import { PaneProvider } from './layout/Pane';
import { useLayout } from './layout/useLayout';
import { springTo } from './motion';
import Toasts from './Toasts';

const TRAVEL = 240;
const CLOSING_DRAG = 90;
const CLOSING_SPEED = 900;
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * Open for as long as it is mounted: from the bottom on a phone, as a centred panel in wider
 * windows. `isTall` fixes its height, for a list that a filter can shorten.
 */
const Sheet = ({ title, isTall, onClose, children }) => {
  const { hasRail: isPanel, sceneWidth, insets } = useLayout();
  const navigation = useContext(NavigationContainerRefContext);
  const [drop] = useState(() => new Animated.Value(TRAVEL));

  const close = () => springTo(drop, TRAVEL, { spring: Motion.sheetSpring, onEnd: onClose });

  useEffect(() => springTo(drop, 0, { spring: Motion.sheetSpring }), [drop]);
  // A link can arrive while the sheet is open.
  useEffect(() => navigation.addListener('state', () => onClose()), [navigation, onClose]);

  const drag = usePanGesture({
    activeOffsetY: [-Space.sm, Space.sm],
    onUpdate: ({ translationY }) => drop.setValue(Math.min(Math.max(translationY, 0), TRAVEL)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) close();
      else springTo(drop, 0, { spring: Motion.sheetSpring });
    },
  });

  const fadeFrom = (start) =>
    drop.interpolate({ inputRange: [start, TRAVEL], outputRange: [1, 0], extrapolate: 'clamp' });
  const width = isPanel ? PANEL_WIDTH : sceneWidth;
  const { top, ...toastInsets } = insets;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={close}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: fadeFrom(0) }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.untouchable]}>
          <View
            style={[
              styles.stage,
              styles.untouchable,
              { marginTop: top + (isPanel ? Space.lg : TOUCH_TARGET) },
              isPanel && [styles.panelStage, { marginBottom: insets.bottom + Space.lg }],
            ]}
          >
            <Animated.View
              onAccessibilityEscape={close}
              style={[
                styles.sheet,
                isTall && styles.tall,
                isPanel ? styles.panel : { paddingBottom: insets.bottom },
                { width, opacity: fadeFrom(TRAVEL / 2), transform: [{ translateY: drop }] },
              ]}
            >
              <GestureDetector gesture={drag}>
                <View collapsable={false} style={styles.head}>
                  {!isPanel && <View style={styles.handle} />}
                  <View style={styles.titleLine}>
                    <AppText role="heading" aria-level={2} variant="heading" style={styles.fill}>
                      {title}
                    </AppText>
                    <IconButton icon="close" label="Close" onPress={close} />
                  </View>
                </View>
              </GestureDetector>
              <PaneProvider width={width} gutter={Space.lg} isSheet>
                {children}
              </PaneProvider>
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
        <Toasts isInSheet style={toastInsets} />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: Colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panelStage: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: Radius.ticket,
    borderTopRightRadius: Radius.ticket,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: Colors.outline,
    backgroundColor: Colors.bar,
    overflow: 'hidden',
  },
  tall: { flexBasis: 660 },
  panel: { borderRadius: Radius.ticket },
  head: { gap: Space.xs, paddingHorizontal: Space.lg, paddingVertical: Space.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: Radius.pill,
    backgroundColor: Colors.outline,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
});

export default Sheet;
