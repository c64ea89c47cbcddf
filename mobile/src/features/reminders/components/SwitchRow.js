import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import CardRow from '../../../components/CardRow';
import RowText from '../../../components/RowText';
import { useServices } from '../../../services/ServicesContext';

/** The whole row is the control, and the switch in it only shows its state. */
const SwitchRow = ({ title, detail, isOn, onChange, ...props }) => {
  const { haptics } = useServices();
  const toggle = () => {
    haptics.tick();
    onChange(!isOn);
  };
  return (
    <CardRow
      role="switch"
      label={title}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={toggle}
      {...props}
    >
      <RowText title={title} detail={detail} />
      <View aria-hidden inert style={styles.untouchable}>
        <Switch value={isOn} focusable={false} />
      </View>
    </CardRow>
  );
};

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});

export default SwitchRow;
