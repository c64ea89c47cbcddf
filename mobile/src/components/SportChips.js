import { SPORTS } from '@firstfans/contract';
import { SPORT_LOOKS } from '../utils/teamText';
import Chip from './Chip';

const SportChips = ({ sport, onChoose }) => (
  <>
    <Chip role="radio" title="All sports" isOn={!sport} onPress={() => onChoose(null)} />
    {SPORTS.map((option) => (
      <Chip
        key={option}
        role="radio"
        title={SPORT_LOOKS[option].label}
        icon={SPORT_LOOKS[option].icon}
        isOn={option === sport}
        onPress={() => onChoose(option)}
      />
    ))}
  </>
);

export default SportChips;
