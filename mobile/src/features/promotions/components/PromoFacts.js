import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Columns from '../../../components/layout/Columns';
import { eligibilityText } from '../promoText';

const Fact = ({ label, children, ...props }) => (
  <Card accessible style={styles.fact}>
    <AppText variant="eyebrow" color="gold">
      {label}
    </AppText>
    <AppText variant="strong" {...props}>
      {children}
    </AppText>
  </Card>
);

const PromoFacts = ({ promo }) => (
  <Columns minWidth={150}>
    <Fact label="What you get" numberOfLines={promo.item === promo.title ? 3 : undefined}>
      {promo.item}
    </Fact>
    <Fact label="Who gets one" color={promo.eligibility ? 'text' : 'textMuted'}>
      {eligibilityText(promo)}
    </Fact>
  </Columns>
);

const styles = StyleSheet.create({
  fact: { flexGrow: 1 },
});

export default PromoFacts;
