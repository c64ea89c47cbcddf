import { StyleSheet, View } from 'react-native';
import { Colors, Space } from '../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const Segments = ({ names, chosen, onChoose }) => (
  <View role="tablist" style={styles.segments}>
    {names.map((name) => (
      <Touchable
        key={name}
        role="tab"
        aria-selected={name === chosen}
        style={[styles.segment, name === chosen && styles.chosen]}
        onPress={() => onChoose(name)}
      >
        <AppText variant="strong" color={name === chosen ? 'gold' : 'textMuted'}>
          {name}
        </AppText>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Space.xl,
    borderBottomWidth: 1,
    borderColor: Colors.hairline,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: Colors.clear,
  },
  chosen: { borderColor: Colors.gold },
});

export default Segments;
