import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { teamColors } from '../theme/teamColors';
import { Colors, Radius, Space } from '../theme/theme';
import { SPORT_LOOKS } from '../utils/teamText';
import Icon from './Icon';
import { useLayout } from './layout/useLayout';
import Touchable from './Touchable';
import Wash from './Wash';

const NOTCH = 10;

const Perforation = () => (
  <View aria-hidden style={styles.perforation}>
    <Svg width="100%" height={2 * NOTCH}>
      <Line
        x1={0}
        x2="100%"
        y1={NOTCH}
        y2={NOTCH}
        stroke={Colors.outline}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
      {['0%', '100%'].map((cx) => (
        <Circle
          key={cx}
          cx={cx}
          cy={NOTCH}
          r={NOTCH - 0.5}
          fill={Colors.ground}
          stroke={Colors.hairline}
        />
      ))}
    </Svg>
  </View>
);

/** The ticket-stub card: `children` on the team's colour, and `stub` below the perforation. */
const Ticket = ({ team, stub, children, ...props }) => {
  const { isShort } = useLayout();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={styles.ticket} {...props}>
      <View style={[styles.face, isShort && styles.shortFace]}>
        <Wash color={teamColors(team).wash} />
        <Icon
          name={SPORT_LOOKS[team.sport].icon}
          size={176}
          color="watermark"
          style={styles.watermark}
        />
        {children}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.edge]} />
      {stub && <Perforation />}
      {stub && <View style={styles.stub}>{stub}</View>}
    </Surface>
  );
};

const styles = StyleSheet.create({
  ticket: { borderRadius: Radius.ticket, backgroundColor: Colors.card, overflow: 'hidden' },
  face: { gap: Space.md, padding: Space.lg, overflow: 'hidden' },
  shortFace: { gap: Space.sm, paddingVertical: Space.md },
  watermark: { position: 'absolute', top: -22, right: -30 },
  edge: {
    borderRadius: Radius.ticket,
    borderWidth: 1,
    borderColor: Colors.watermark,
    pointerEvents: 'none',
  },
  perforation: { marginVertical: -NOTCH, pointerEvents: 'none' },
  stub: { paddingHorizontal: Space.lg, paddingVertical: Space.xs },
});

export default Ticket;
