import { Platform } from 'react-native';
import { links } from './links';

const point = ({ lat, lng }) => `${lat},${lng}`;

// A bracket in the name would end a geo: label early, and escaping leaves brackets alone.
const label = ({ name }) => encodeURIComponent(name.replace(/[()]/g, ''));

const ADDRESSES = {
  android: {
    directions: (place) => `geo:0,0?q=${point(place)}(${label(place)})`,
    parking: (place) => `geo:${point(place)}?q=parking`,
  },
  ios: {
    directions: (place) => `https://maps.apple.com/?daddr=${point(place)}`,
    parking: (place) => `https://maps.apple.com/?q=parking&sll=${point(place)}&z=15`,
  },
};

export const maps = {
  directions: (place) => links.open(ADDRESSES[Platform.OS].directions(place)),
  findParking: (place) => links.open(ADDRESSES[Platform.OS].parking(place)),
};
