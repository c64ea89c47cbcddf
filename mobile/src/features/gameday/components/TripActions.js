import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/layout/Page';
import Wrap from '../../../components/layout/Wrap';
import Sheet from '../../../components/Sheet';
import { useHandOff } from '../../../components/useHandOff';
import { useDeviceZone } from '../../../services/ClockProvider';
import { Radius, Space } from '../../../theme/theme';
import { matchupText } from '../../../utils/teamText';
import DirectionsButton from '../../venues/components/DirectionsButton';
import Parking from '../../venues/components/Parking';
import { planShareText } from '../gameText';
import { useChecklistItems } from '../useChecklist';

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
      {showsParking && (
        <Sheet title={trip.venue.name} onClose={() => setShowsParking(false)}>
          <Page>
            <Parking venue={trip.venue} />
          </Page>
        </Sheet>
      )}
    </Wrap>
  );
};

const styles = StyleSheet.create({
  wide: { flexGrow: 1, paddingHorizontal: Space.sm },
  round: { borderRadius: Radius.pill },
});

export default TripActions;
