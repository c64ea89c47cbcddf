import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Wrap from '../../../components/layout/Wrap';
import { useHandOff } from '../../../components/useHandOff';
import { useServices } from '../../../services/ServicesContext';
import RemindMeButton from '../../reminders/components/RemindMeButton';
import ReminderStatus from '../../reminders/components/ReminderStatus';
import { promoShareText } from '../promoText';

const PromoActions = ({ promo }) => {
  const { clock } = useServices();
  const { openLink, shareText } = useHandOff();
  const share = () =>
    shareText({
      title: promo.title,
      message: promoShareText(promo, clock.now(), clock.timezone()),
    });

  return (
    <>
      <Wrap>
        <RemindMeButton promo={promo} style={styles.main} />
        <Wrap style={styles.secondary}>
          <Button
            title="Open"
            accessibilityHint="Opens the team's announcement"
            style={styles.secondary}
            onPress={() => openLink(promo.sourceUrl)}
          />
          <Button title="Share" style={styles.secondary} onPress={share} />
        </Wrap>
      </Wrap>
      <ReminderStatus promo={promo} />
    </>
  );
};

const styles = StyleSheet.create({
  // A set width, so that Open and Share stay put when its title changes.
  main: { flexGrow: 100, minWidth: 150 },
  secondary: { flexGrow: 1 },
});

export default PromoActions;
