import { StyleSheet, View } from 'react-native';

const PulseShimmer = ({ children }) => <View style={styles.pulse}>{children}</View>;

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { to: { opacity: 0.5 } },
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

export default PulseShimmer;
