import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { springTo } from '../components/motion';
import Touchable from '../components/Touchable';
import { TAB_BAR_HEIGHT } from '../theme/layout';
import { Colors, Radius, Space } from '../theme/theme';

const TabButton = ({ tab, isActive, style, onPress }) => {
  const [lift] = useState(() => new Animated.Value(Number(isActive)));
  useEffect(() => springTo(lift, Number(isActive)), [lift, isActive]);

  const between = (...outputRange) => lift.interpolate({ inputRange: [0, 1], outputRange });
  const color = isActive ? 'gold' : 'textMuted';

  return (
    <Touchable
      role="tab"
      label={tab.title}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      style={[styles.button, style]}
      onPress={onPress}
    >
      <View aria-hidden style={styles.face}>
        <Animated.View
          style={{ transform: [{ translateY: between(2, -1) }, { scale: between(1, 1.1) }] }}
        >
          <Icon name={tab.icon} size={24} color={color} />
        </Animated.View>
        <Animated.View
          style={[styles.bar, { opacity: lift, transform: [{ scaleX: between(0.2, 1) }] }]}
        />
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
          {tab.title}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    height: TAB_BAR_HEIGHT,
    borderRadius: Radius.control,
    outlineOffset: -3,
  },
  face: { alignItems: 'center', gap: Space.xxs },
  bar: { width: 18, height: 3, borderRadius: Radius.pill, backgroundColor: Colors.gold },
});

export default TabButton;
