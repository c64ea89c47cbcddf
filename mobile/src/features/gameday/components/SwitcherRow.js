import { isPromoOn } from '@firstfans/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../../api/useCatalog';
import CardRow from '../../../components/CardRow';
import Icon from '../../../components/Icon';
import Wrap from '../../../components/layout/Wrap';
import RowText from '../../../components/RowText';
import Tag from '../../../components/Tag';
import TeamBadge from '../../../components/TeamBadge';
import { useDeviceZone } from '../../../services/ClockProvider';
import { Space } from '../../../theme/theme';
import { whenText } from '../../../utils/dateText';
import { matchupText } from '../../../utils/teamText';
import { countText, dotted } from '../../../utils/text';
import { CATEGORY_LOOKS } from '../../promotions/promoText';
import { progressOf } from '../checklistRules';
import { progressText } from '../gameText';
import { tripTo } from '../gameRules';
import { useChecklistItems } from '../useChecklist';

const Marks = ({ trip }) => {
  const promos = trip.promos.filter(isPromoOn);
  const progress = progressOf(useChecklistItems(trip));
  if (promos.length === 0 && progress.done === 0) return null;
  return (
    <Wrap style={styles.marks}>
      {promos.length > 0 && (
        <Tag
          icon={CATEGORY_LOOKS[promos[0].category].icon}
          text={countText(promos.length, 'promo')}
        />
      )}
      {progress.done > 0 && <Tag icon="check" color="textSoft" text={progressText(progress)} />}
    </Wrap>
  );
};

const SwitcherRow = ({ game, isSelected, onChoose, ...place }) => {
  const { value: trip } = useCatalog((catalog, now) => tripTo(catalog, game, now), [game]);
  return (
    <CardRow {...place} isSelected={isSelected} onPress={() => onChoose(game)}>
      <TeamBadge team={game.team} />
      <RowText
        title={matchupText(game)}
        detail={dotted(whenText(game, useDeviceZone()), !game.isHome && 'Away')}
      >
        {trip && <Marks trip={trip} />}
      </RowText>
      {isSelected && <Icon name="check" color="gold" />}
    </CardRow>
  );
};

const styles = StyleSheet.create({
  marks: { gap: Space.xs, marginTop: Space.xs },
});

export default memo(SwitcherRow);
