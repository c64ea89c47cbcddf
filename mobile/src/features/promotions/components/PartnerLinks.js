import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Columns from '../../../components/layout/Columns';
import Wrap from '../../../components/layout/Wrap';
import { useHandOff } from '../../../components/useHandOff';
import { Space } from '../../../theme/theme';
import { lotsOf } from '../../venues/venueRules';

const PartnerLinks = ({ team, venue }) => {
  const { openLink } = useHandOff();
  const links = Object.entries({
    Tickets: team.ticketsUrl,
    Parking: lotsOf(venue).find((lot) => lot.partnerUrl)?.partnerUrl,
    Gear: team.gearUrl,
  }).filter(([, url]) => url);

  return (
    <Columns minWidth={88}>
      {links.map(([title, url]) => (
        <Card
          key={title}
          role="link"
          label={`${title}, partner link`}
          style={styles.card}
          onPress={() => openLink(url)}
        >
          <Wrap style={styles.title}>
            <AppText variant="strong">{title}</AppText>
            <Icon name="open-in-new" size={14} color="gold" />
          </Wrap>
          <AppText variant="label" color="textMuted">
            Partner link
          </AppText>
        </Card>
      ))}
    </Columns>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: Space.xs,
    paddingVertical: Space.md,
  },
  title: { gap: Space.xs },
});

export default PartnerLinks;
