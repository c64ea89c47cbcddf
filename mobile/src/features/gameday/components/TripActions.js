import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/layout/Page';
import Wrap from '../../../components/layout/Wrap';
import Note from '../../../components/Note';
import Sheet from '../../../components/Sheet';
import { useHandOff } from '../../../components/useHandOff';
import { useDeviceZone } from '../../../services/ClockProvider';
import { Radius, Space } from '../../../theme/theme';
import { matchupText } from '../../../utils/teamText';
import DirectionsButton from '../../venues/components/DirectionsButton';
import ParkingCard from '../../venues/components/ParkingCard';
import { hasParking } from '../../venues/venueRules';
import { planShareText } from '../gameText';
import { useChecklistItems } from '../useChecklist';

const ParkingSheet = ({ venue, onClose }) => {
  const { findParkingNear } = useHandOff();
  return (
    <Sheet title={venue.name} onClose={onClose}>
      <Page>
        {hasParking(venue) ? (
          <ParkingCard venue={venue} />
        ) : (
          <Note icon="parking" text="No parking is listed for this venue yet." />
        )}
        <Button
          icon="map-search-outline"
          title="Look up parking nearby"
          onPress={() => findParkingNear(venue)}
        />
      </Page>
    </Sheet>
  );
};

const SharePlanButton = ({ trip }) => {
  const { shareText } = useHandOff();
  const items = useChecklistItems(trip);
  const deviceZone = useDeviceZone();
  const share = () =>
    shareText({
      title: matchupText(trip.game),
      message: planShareText({ ...trip, items }, deviceZone),
    });
  return (
    <IconButton icon="share-variant" label="Share the plan" style={styles.round} onPress={share} />
  );
};

const TripActions = ({ trip }) => {
  const [showsParking, setShowsParking] = useState(false);
  return (
    <Wrap>
      <DirectionsButton isPrimary venue={trip.venue} style={styles.wide} />
      <Button
        icon="parking"
        title="Parking"
        style={styles.wide}
        onPress={() => setShowsParking(true)}
      />
      <SharePlanButton trip={trip} />
      {showsParking && <ParkingSheet venue={trip.venue} onClose={() => setShowsParking(false)} />}
    </Wrap>
  );
};

const styles = StyleSheet.create({
  wide: { flexGrow: 1, paddingHorizontal: Space.sm },
  round: { borderRadius: Radius.pill },
});

export default TripActions;
