import { isPromoOn } from '@firstfans/contract';
import Tag from '../../../components/Tag';
import { useClockValue } from '../../../services/ClockProvider';
import { isLimited, promoStatusText } from '../promoRules';
import { SPECIAL_TICKET } from '../promoText';

export const StatusTag = ({ promo }) => {
  const status = useClockValue((now) => promoStatusText(promo, now));
  return status && <Tag text={status} color={isPromoOn(promo) ? 'warning' : 'danger'} />;
};

export const EligibilityTag = ({ promo }) =>
  promo.eligibility && (
    <Tag icon={isLimited(promo) ? 'run-fast' : 'account-group'} text={promo.eligibility} />
  );

export const SpecialTicketTag = ({ promo }) =>
  promo.ticketPackage && <Tag icon="ticket-confirmation" text={SPECIAL_TICKET} color="textSoft" />;
