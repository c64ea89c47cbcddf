import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import RowText from '../../../components/RowText';
import TextButton from '../../../components/TextButton';
import { useHandOff } from '../../../components/useHandOff';
import { Space } from '../../../theme/theme';
import { milesText } from '../../../utils/distance';
import { dotted } from '../../../utils/text';
import { lotsOf } from '../venueRules';
import InfoCard from './InfoCard';

const ParkingCard = ({ venue }) => {
  const { directionsTo, openLink } = useHandOff();
  return (
    <InfoCard icon="parking" title="Parking" block={venue.parking}>
      {lotsOf(venue).map((lot) => (
        <View key={lot.id} style={styles.lot}>
          <RowText
            title={lot.name}
            detail={dotted(`${milesText(lot.miles)} from the venue`, lot.note)}
          >
            {lot.partnerUrl && (
              <TextButton
                role="link"
                variant="caption"
                icon="open-in-new"
                title="Reserve · Partner link"
                label={`Reserve ${lot.name}, partner link`}
                style={styles.partner}
                onPress={() => openLink(lot.partnerUrl)}
              />
            )}
          </RowText>
          <IconButton
            icon="directions"
            color="gold"
            label={`Directions to ${lot.name}`}
            onPress={() => directionsTo(lot)}
          />
        </View>
      ))}
    </InfoCard>
  );
};

const styles = StyleSheet.create({
  lot: { flexDirection: 'row', alignItems: 'flex-start', gap: Space.md, marginTop: Space.sm },
  partner: { alignSelf: 'flex-start', marginVertical: -Space.sm },
});

export default ParkingCard;
