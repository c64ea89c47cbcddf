import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { useOpen } from '../../../components/layout/Pane';
import { Colors } from '../../../theme/theme';
import { TILE_HEIGHT } from './TeamTile';

const AddTeamTile = () => {
  const open = useOpen();
  return (
    <Card style={styles.tile} onPress={() => open('Discover')}>
      <Icon name="plus" size={32} color="gold" />
      <AppText variant="strong">Add a team</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TILE_HEIGHT,
    borderStyle: 'dashed',
    borderColor: Colors.outline,
    backgroundColor: Colors.clear,
  },
});

export default AddTeamTile;
