import { StyleSheet, Text } from 'react-native';
import { Colors } from '../theme/theme';

/** Goes inside text, whose size it takes. */
const Wordmark = () => (
  <>
    First<Text style={styles.fans}>Fans</Text>
  </>
);

const styles = StyleSheet.create({
  fans: { color: Colors.gold },
});

export default Wordmark;
