import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { useGrid, useOpen, useSelectedId } from '../../../components/layout/Pane';
import Wrap from '../../../components/layout/Wrap';
import { Space } from '../../../theme/theme';
import { CATEGORY_LOOKS } from '../../promotions/promoText';

export const FIRST_COLLECTION = 'bobblehead';

const CollectionTiles = () => {
  const open = useOpen();
  const { itemWidth } = useGrid();
  const selectedId = useSelectedId('Collection', FIRST_COLLECTION);
  return (
    <Wrap style={styles.tiles}>
      {Object.entries(CATEGORY_LOOKS).map(([id, { collection, icon }]) => (
        <Card
          key={id}
          isSelected={id === selectedId}
          style={[styles.tile, { width: itemWidth }]}
          onPress={() => open('Collection', { id })}
        >
          <Icon name={icon} size={92} color="watermark" style={styles.watermark} />
          <Icon name={icon} size={26} color="gold" />
          <AppText variant="strong">{collection}</AppText>
        </Card>
      ))}
    </Wrap>
  );
};

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', gap: Space.md },
  tile: { flexGrow: 1, paddingRight: Space.sm },
  watermark: { position: 'absolute', top: -Space.xl, right: -Space.lg },
});

export default CollectionTiles;
