import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import { useLayout } from '../../../components/layout/useLayout';
import Wrap from '../../../components/layout/Wrap';
import Ticket from '../../../components/Ticket';
import { useDeviceZone } from '../../../services/ClockProvider';
import { Space, TOUCH_TARGET } from '../../../theme/theme';
import { whenText } from '../../../utils/dateText';
import { SpecialTicketTag, StatusTag } from './PromoTags';

/** Teams write anything from two words to a paragraph. */
const titleVariant = ({ length }, isTight) => {
  if (length > 120) return 'strong';
  return length > 48 || isTight ? 'heading' : 'hero';
};

/** `children` go under the title, and `stubEnd` opposite the date. */
const PromoTicket = ({ promo, eyebrow, titleProps, stubEnd, children, ...props }) => {
  const { isShort, hasLargeText } = useLayout();

  const stub = (
    <Wrap style={styles.stub}>
      <AppText variant="strong" style={styles.text}>
        {whenText(promo, useDeviceZone())}
      </AppText>
      {stubEnd}
    </Wrap>
  );

  return (
    <Ticket team={promo.team} stub={stub} {...props}>
      <Wrap style={styles.eyebrow}>
        <AppText variant="eyebrow" color="gold" style={styles.text}>
          {eyebrow}
        </AppText>
        <StatusTag promo={promo} />
        <SpecialTicketTag promo={promo} />
      </Wrap>
      <AppText variant={titleVariant(promo.title, isShort || hasLargeText)} {...titleProps}>
        {promo.title}
      </AppText>
      {children}
    </Ticket>
  );
};

const styles = StyleSheet.create({
  eyebrow: { marginBottom: -Space.xs },
  text: { flexShrink: 1 },
  stub: {
    justifyContent: 'space-between',
    alignContent: 'center',
    rowGap: Space.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: Space.sm,
  },
});

export default PromoTicket;
