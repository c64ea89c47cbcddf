import { StyleSheet, View } from 'react-native';
import { Space } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import TeamBadge from './TeamBadge';

/** A team's badge and name, as set on its colour. */
const TeamLine = ({ team, detail, isLarge, isLink }) => (
  <View style={styles.line}>
    <TeamBadge team={team} size={isLarge ? 46 : 40} />
    <View style={styles.text}>
      <AppText variant={isLarge ? 'heading' : 'strong'}>{team.name}</AppText>
      {detail && (
        <AppText variant="caption" color="textSoft">
          {detail}
        </AppText>
      )}
    </View>
    {isLink && <Icon name="chevron-right" color="textSoft" />}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  text: { flex: 1 },
});

export default TeamLine;
