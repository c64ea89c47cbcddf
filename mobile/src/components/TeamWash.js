import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { teamColors } from '../theme/teamColors';

/** Fills its parent with the team's colour, fading from the top left corner. */
const TeamWash = ({ team, reach = 1 }) => {
  const id = useId();
  const { wash } = teamColors(team);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={wash} stopOpacity={1} />
            <Stop offset={reach} stopColor={wash} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none' },
});

export default TeamWash;
