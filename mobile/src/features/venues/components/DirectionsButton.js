import Button from '../../../components/Button';
import { useHandOff } from '../../../components/useHandOff';

const DirectionsButton = ({ venue, ...props }) => {
  const { directionsTo } = useHandOff();
  return (
    <Button icon="near-me" title="Directions" onPress={() => directionsTo(venue)} {...props} />
  );
};

export default DirectionsButton;
