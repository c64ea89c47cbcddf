import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useOpen } from '../../../components/layout/Pane';
import Wrap from '../../../components/layout/Wrap';
import TeamBadge from '../../../components/TeamBadge';
import Wash from '../../../components/Wash';
import { teamColors } from '../../../theme/teamColors';
import { Space } from '../../../theme/theme';
import { dayText } from '../../../utils/dateText';
import { SPORT_LOOKS } from '../../../utils/teamText';
import { StatusTag } from '../../promotions/components/PromoTags';
import { NO_PROMOS, SPECIAL_TICKET } from '../../promotions/promoText';
import { useFollow } from '../useFollow';
import FollowStar from './FollowStar';

export const TILE_HEIGHT = 196;

const TeamTile = ({ team, promo, isSelected }) => {
  const open = useOpen();
  const { toggleFollow } = useFollow(team.id);
  const hold = useLongPressGesture({ onActivate: toggleFollow });

  return (
    <>
      <GestureDetector gesture={hold} touchAction="pan-y">
        <Card
          isSelected={isSelected}
          accessibilityActions={[{ name: 'remove', label: 'Remove from My Teams' }]}
          style={styles.tile}
          onPress={() => open('Team', { id: team.id })}
          onAccessibilityAction={toggleFollow}
        >
          <Wash color={teamColors(team).wash} reach={0.7} />
          <TeamBadge team={team} size={46} />
          <View style={styles.identity}>
            <AppText variant="subheading">{team.name}</AppText>
            <AppText variant="caption" color="textSoft">
              {SPORT_LOOKS[team.sport].label}
            </AppText>
          </View>
          {promo ? (
            <>
              <Wrap style={styles.date}>
                <AppText variant="eyebrow" color="gold">
                  {dayText(promo.date)}
                </AppText>
                <StatusTag promo={promo} />
              </Wrap>
              <AppText numberOfLines={2}>{promo.title}</AppText>
              {promo.ticketPackage && (
                <AppText variant="label" color="warning">
                  {SPECIAL_TICKET}
                </AppText>
              )}
            </>
          ) : (
            <AppText variant="caption" color="textSoft">
              {NO_PROMOS}
            </AppText>
          )}
        </Card>
      </GestureDetector>
      <View style={styles.star}>
        <FollowStar isBare team={team} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    minHeight: TILE_HEIGHT,
    padding: Space.md + Space.xxs,
  },
  identity: { flexGrow: 1, maxWidth: '100%', marginTop: Space.xs, marginBottom: Space.sm },
  date: { rowGap: Space.xs, maxWidth: '100%' },
  star: { position: 'absolute', top: Space.xxs, right: Space.xxs },
});

export default memo(TeamTile);
