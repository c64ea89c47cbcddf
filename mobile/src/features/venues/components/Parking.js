import LinkRow from '../../../components/LinkRow';
import { useHandOff } from '../../../components/useHandOff';
import { hasParking } from '../venueRules';
import ParkingCard from './ParkingCard';

const Parking = ({ venue }) => {
  const { findParkingNear } = useHandOff();
  return (
    <>
      {hasParking(venue) && <ParkingCard venue={venue} />}
      {venue.parkingLots.length === 0 && (
        <LinkRow
          icon="parking"
          title="Look up parking nearby"
          detail="No lots are listed yet, so this opens your maps app."
          onPress={() => findParkingNear(venue)}
        />
      )}
    </>
  );
};

export default Parking;
