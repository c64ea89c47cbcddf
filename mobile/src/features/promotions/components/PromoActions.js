import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import { usePane } from '../../../components/layout/Pane';
import { useLayout } from '../../../components/layout/useLayout';
import Wrap from '../../../components/layout/Wrap';
import { useHandOff } from '../../../components/useHandOff';
import { useServices } from '../../../services/ServicesContext';
import RemindMeButton from '../../reminders/components/RemindMeButton';
import ReminderStatus from '../../reminders/components/ReminderStatus';
import { promoShareText } from '../promoText';

const ONE_ROW_FROM = 316;

const PromoActions = ({ promo }) => {
  const { clock } = useServices();
  const { openLink, shareText } = useHandOff();
  const isOneRow = usePane().contentWidth >= ONE_ROW_FROM * useLayout().fontScale;
  // On a phone, a row whose children stretch takes the whole width.
  const secondary = !isOneRow && styles.stretched;
  const share = () =>
    shareText({
      title: promo.title,
      message: promoShareText(promo, clock.now(), clock.timezone()),
    });

  return (
    <>
      <Wrap>
        <RemindMeButton promo={promo} style={styles.main} />
        <Wrap style={secondary}>
          <Button
            title="Open"
            accessibilityHint="Opens the team's announcement"
            style={secondary}
            onPress={() => openLink(promo.sourceUrl)}
          />
          <Button title="Share" style={secondary} onPress={share} />
        </Wrap>
      </Wrap>
      <ReminderStatus promo={promo} />
    </>
  );
};

const styles = StyleSheet.create({
  // A set width, so that Open and Share stay put when its title changes.
  main: { flexGrow: 100, minWidth: 150 },
  stretched: { flexGrow: 1 },
});

export default PromoActions;
