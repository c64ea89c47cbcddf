import { useOpen } from '../../../components/layout/Pane';
import TeamLine from '../../../components/TeamLine';
import { useClockValue } from '../../../services/ClockProvider';
import { daysAwayText, daysUntil } from '../../../utils/dateText';
import { opponentText } from '../../../utils/teamText';
import { dotted } from '../../../utils/text';
import { EligibilityTag } from '../../promotions/components/PromoTags';
import PromoTicket from '../../promotions/components/PromoTicket';
import { spokenPromo } from '../../promotions/promoText';

const NextPromoCard = ({ promo }) => {
  const open = useOpen();
  const daysAway = useClockValue((now) => daysAwayText(daysUntil(promo, now)));
  const label = useClockValue((now, deviceZone) => spokenPromo(promo, now, deviceZone));
  return (
    <PromoTicket
      promo={promo}
      label={`Next promo: ${label}`}
      eyebrow={dotted('Next promo', daysAway)}
      titleProps={{ numberOfLines: 3 }}
      stubEnd={<EligibilityTag promo={promo} />}
      onPress={() => open('Promotion', { id: promo.id })}
    >
      <TeamLine team={promo.team} detail={opponentText(promo)} />
    </PromoTicket>
  );
};

export default NextPromoCard;
