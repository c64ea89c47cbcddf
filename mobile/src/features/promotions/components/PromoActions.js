import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Wrap from '../../../components/layout/Wrap';
import { useHandOff } from '../../../components/useHandOff';
import { useServices } from '../../../services/ServicesContext';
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
    <Wrap>
      <Button
        title="Open"
        accessibilityHint="Opens the team's announcement"
        style={styles.secondary}
        onPress={() => openLink(promo.sourceUrl)}
      />
      <Button title="Share" style={styles.secondary} onPress={share} />
    </Wrap>
  );
};

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
});

export default PromoActions;
