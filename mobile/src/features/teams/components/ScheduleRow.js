import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CardRow from '../../../components/CardRow';
import Wrap from '../../../components/layout/Wrap';
import RowText from '../../../components/RowText';
import Tag from '../../../components/Tag';
import { useDeviceZone } from '../../../services/ClockProvider';
import { Colors, Radius, Space } from '../../../theme/theme';
import { dayParts, startText } from '../../../utils/dateText';
import { opponentText } from '../../../utils/teamText';
import { dotted } from '../../../utils/text';
import PlanGameButton from '../../gameday/components/PlanGameButton';

const STATUS_TAGS = {
  final: { text: 'Final', color: 'textSoft' },
  postponed: { text: 'Postponed', color: 'danger' },
  cancelled: { text: 'Cancelled', color: 'danger' },
};

const ScheduleRow = ({ game, ...place }) => {
  const { weekday, date } = dayParts(game.date);
  const isElsewhere = game.isHome && game.venueId !== game.team.venueId;
  return (
    <CardRow {...place} accessible accessory={<PlanGameButton isInRow game={game} />}>
      <View style={[styles.date, game.isHome && styles.home]}>
        <AppText variant="label" color={game.isHome ? 'gold' : 'textMuted'}>
          {weekday}
        </AppText>
        <AppText variant="subheading">{date}</AppText>
      </View>
      <RowText
        title={opponentText(game)}
        detail={dotted(
          startText(game, useDeviceZone()),
          game.isHome ? 'Home' : 'Away',
          isElsewhere && game.venue.name,
        )}
      >
        {game.status in STATUS_TAGS && (
          <Wrap style={styles.status}>
            <Tag {...STATUS_TAGS[game.status]} />
          </Wrap>
        )}
      </RowText>
    </CardRow>
  );
};

const styles = StyleSheet.create({
  date: {
    alignItems: 'center',
    minWidth: 46,
    padding: Space.xs,
    borderRadius: Radius.control,
    backgroundColor: Colors.control,
  },
  home: { backgroundColor: Colors.selection },
  status: { marginTop: Space.xs },
});

export default memo(ScheduleRow);
