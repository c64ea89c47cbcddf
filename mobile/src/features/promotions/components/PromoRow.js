import { isPromoOn } from '@firstfans/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import CardRow from '../../../components/CardRow';
import Icon from '../../../components/Icon';
import { useOpen } from '../../../components/layout/Pane';
import Wrap from '../../../components/layout/Wrap';
import RowText from '../../../components/RowText';
import TeamBadge from '../../../components/TeamBadge';
import { useClockValue, useDeviceZone } from '../../../services/ClockProvider';
import { Colors, Space } from '../../../theme/theme';
import { startText, whenText } from '../../../utils/dateText';
import { shortTeamName } from '../../../utils/teamText';
import { dotted } from '../../../utils/text';
import { promoStatusText } from '../promoRules';
import { CATEGORY_LOOKS, spokenPromo } from '../promoText';
import { SpecialTicketTag, StatusTag } from './PromoTags';

/** A row leaves out what the headings above it already say. */
const DETAILS = {
  nothing: (promo, deviceZone) => dotted(whenText(promo, deviceZone), shortTeamName(promo.team)),
  day: (promo, deviceZone) => dotted(startText(promo, deviceZone), promo.team.name),
  teamAndDay: (promo, deviceZone) => dotted(startText(promo, deviceZone), promo.eligibility),
};

const PromoRow = ({ promo, under = 'nothing', ...place }) => {
  const open = useOpen();
  const label = useClockValue((now, deviceZone) => spokenPromo(promo, now, deviceZone));
  const status = useClockValue((now) => promoStatusText(promo, now));
  const showsTeam = under !== 'teamAndDay';
  const category = (
    <Icon
      name={CATEGORY_LOOKS[promo.category].icon}
      size={showsTeam ? 20 : 24}
      color={promo.highlighted ? 'gold' : 'textMuted'}
    />
  );

  return (
    <CardRow {...place} label={label} onPress={() => open('Promotion', { id: promo.id })}>
      {showsTeam ? <TeamBadge team={promo.team} /> : category}
      <RowText
        title={promo.title}
        titleLines={2}
        titleStyle={!isPromoOn(promo) && styles.off}
        detail={DETAILS[under](promo, useDeviceZone())}
      >
        {(status || promo.ticketPackage) && (
          <Wrap style={styles.tags}>
            <StatusTag promo={promo} />
            <SpecialTicketTag promo={promo} />
          </Wrap>
        )}
      </RowText>
      {showsTeam && category}
    </CardRow>
  );
};

const styles = StyleSheet.create({
  off: { color: Colors.textMuted },
  tags: { gap: Space.xs, marginTop: Space.xs },
});

export default memo(PromoRow);
