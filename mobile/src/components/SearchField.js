import { LIMITS } from '@firstfans/contract';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({ value, onChangeText, ...props }) => (
  <TextField
    icon="magnify"
    value={value}
    onChangeText={onChangeText}
    maxLength={LIMITS.searchMaxLength}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    {...props}
  >
    {value !== '' && (
      <IconButton isBare icon="close-circle" label="Clear" onPress={() => onChangeText('')} />
    )}
  </TextField>
);

export default SearchField;
