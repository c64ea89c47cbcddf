const EARTH_RADIUS_MILES = 3958.8;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

const milesBetween = (a, b) => {
  const across = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine(b.lat - a.lat) + across));
};

/** The places, each with its `miles` from the origin, nearest first. */
export const nearestFirst = (places, origin) =>
  places
    .map((place) => ({ ...place, miles: milesBetween(origin, place) }))
    .sort((a, b) => a.miles - b.miles);

export const milesText = (miles) => {
  if (miles < 0.05) return 'Under 0.1 mi';
  return `${miles.toFixed(miles < 10 ? 1 : 0)} mi`;
};
