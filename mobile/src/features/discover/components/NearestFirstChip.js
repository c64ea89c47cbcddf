import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { discoverChanged, selectDiscover } from '../discoverSlice';

/** The only use of location. The position stays in memory, on the device. */
const NearestFirstChip = () => {
  const { location } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOn = useSelector((state) => selectDiscover(state).position !== null);
  const [isLocating, setLocating] = useState(false);

  const locate = async () => {
    setLocating(true);
    const position = await location.approximate().catch(() => undefined);
    setLocating(false);
    if (position) dispatch(discoverChanged({ position }));
    else showToast({ message: "Your location isn't available, so venues stay in this order." });
  };

  return (
    <Chip
      icon="crosshairs-gps"
      title="Nearest first"
      isOn={isOn}
      disabled={isLocating}
      onPress={isOn ? () => dispatch(discoverChanged({ position: null })) : locate}
    />
  );
};

export default NearestFirstChip;
