import { StyleSheet } from 'react-native';
import { Colors, Radius } from '../theme/theme';
import Icon from './Icon';
import Pop from './Pop';
import Touchable from './Touchable';

/** `isActive` turns the icon gold with a pop; `isBare` leaves out the raised square. */
const IconButton = ({ icon, isActive, isBare, color, style, ...props }) => (
  <Touchable style={[styles.button, !isBare && styles.raised, style]} {...props}>
    <Pop when={isActive}>
      <Icon
        name={icon}
        size={22}
        color={color ?? (isActive ? 'gold' : isBare ? 'textMuted' : 'text')}
      />
    </Pop>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.control },
  raised: { backgroundColor: Colors.control },
});

export default IconButton;
