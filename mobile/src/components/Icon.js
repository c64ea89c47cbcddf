import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { Colors } from '../theme/theme';

const Icon = ({ name, size = 20, color = 'text', style }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={Colors[color]} style={style} />
);

export default Icon;
