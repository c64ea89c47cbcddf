import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { useOpen, usePane } from '../../../components/layout/Pane';
import Strip from '../../../components/layout/Strip';
import { useLayout } from '../../../components/layout/useLayout';
import SectionTitle from '../../../components/SectionTitle';
import TeamBadge from '../../../components/TeamBadge';
import Wash from '../../../components/Wash';
import { useClockValue } from '../../../services/ClockProvider';
import { teamColors } from '../../../theme/teamColors';
import { Space } from '../../../theme/theme';
import { dayText } from '../../../utils/dateText';
import { lines } from '../../../utils/text';
import { SpecialTicketTag, StatusTag } from '../../promotions/components/PromoTags';
import { CATEGORY_LOOKS, spokenPromo } from '../../promotions/promoText';

const CARD_WIDTH = 212;

const BestCard = ({ promo, width, isSelected }) => {
  const open = useOpen();
  return (
    <Card
      label={useClockValue((now, deviceZone) => spokenPromo(promo, now, deviceZone))}
      isSelected={isSelected}
      style={[styles.card, { width }]}
      onPress={() => open('Promotion', { id: promo.id })}
    >
      <Wash color={teamColors(promo.team).wash} reach={0.7} />
      <View style={styles.top}>
        <TeamBadge team={promo.team} />
        <StatusTag promo={promo} />
        <Icon name={CATEGORY_LOOKS[promo.category].icon} size={24} color="gold" />
      </View>
      <AppText variant="strong" numberOfLines={2}>
        {promo.title}
      </AppText>
      <SpecialTicketTag promo={promo} />
      <AppText variant="caption" color="textSoft" style={styles.date}>
        {lines(promo.team.name, dayText(promo.date))}
      </AppText>
    </Card>
  );
};

const BestThisWeek = ({ promos, selectedId }) => {
  const width = Math.min(CARD_WIDTH * useLayout().fontScale, usePane().contentWidth - Space.xl);
  return (
    <>
      <SectionTitle title="Best this week" />
      <Strip gap={Space.md}>
        {promos.map((promo) => (
          <BestCard
            key={promo.id}
            promo={promo}
            width={width}
            isSelected={promo.id === selectedId}
          />
        ))}
      </Strip>
    </>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start' },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'stretch',
    marginBottom: Space.xs,
  },
  date: { marginTop: 'auto' },
});

export default BestThisWeek;
