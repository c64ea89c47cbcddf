import Svg, { Path } from 'react-native-svg';
import brandMark from '../theme/brandMark.json';
import { Colors } from '../theme/theme';

const BrandMark = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox={brandMark.viewBox}>
    <Path d={brandMark.path} fill={Colors.gold} fillRule="evenodd" />
  </Svg>
);

export default BrandMark;
