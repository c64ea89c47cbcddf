import { StyleSheet } from 'react-native';
import Columns from '../../../components/layout/Columns';
import InfoCard from './InfoCard';
import Parking from './Parking';

const TOPICS = [
  { field: 'bagPolicy', title: 'Bag policy', icon: 'bag-personal' },
  { field: 'accessibility', title: 'Accessibility', icon: 'wheelchair-accessibility' },
];

const VenueFacts = ({ venue }) => (
  <>
    {!venue.checked && (
      <InfoCard
        icon="help-circle-outline"
        title="Venue details not yet verified"
        text="Check bag rules and parking with the team before you go."
      />
    )}
    <Columns minWidth={230}>
      {TOPICS.filter(({ field }) => venue[field]).map(({ field, ...topic }) => (
        <InfoCard key={field} {...topic} block={venue[field]} style={styles.level} />
      ))}
    </Columns>
    <Parking venue={venue} />
  </>
);

const styles = StyleSheet.create({
  level: { flexGrow: 1 },
});

export default VenueFacts;
