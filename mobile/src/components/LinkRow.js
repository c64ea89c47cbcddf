import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../theme/theme';
import CardRow from './CardRow';
import Icon from './Icon';
import RowText from './RowText';

/** A row that leads somewhere. Left without `isFirst` and `isLast`, it is a card by itself. */
const LinkRow = ({ icon, title, detail, ...props }) => (
  <CardRow isFirst isLast {...props}>
    <View style={styles.disc}>
      <Icon name={icon} size={24} color="gold" />
    </View>
    <RowText title={title} detail={detail} />
    <Icon name="chevron-right" color="textMuted" />
  </CardRow>
);

const styles = StyleSheet.create({
  disc: { padding: Space.sm, borderRadius: Radius.pill, backgroundColor: Colors.control },
});

export default LinkRow;
