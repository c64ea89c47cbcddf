import { addDays } from '@firstfans/contract';
import { phrases } from './phrases.js';
import { randomFor } from './random.js';

const BAG_POLICIES = phrases(`
  Bags up to 10 x 6 x 2 inches are allowed. No backpacks. Medical and diaper bags are screened at the gate.
  Clear bags up to 12 x 6 x 12 inches and small clutches only. Lockers can be rented outside the main gate.
  Soft-sided bags up to 16 x 16 x 8 inches are allowed, but no backpacks or coolers. One sealed bottle of water is fine.
  Wallets and clutches up to 4 x 6 inches only. Fans without a bag can use the express lanes.`);

const PARKING_NOTES = phrases(`
  Official lots open two hours before the start and take cards only. Booking ahead costs less.
  Lots open three hours before the start and close an hour after the game. There is no re-entry.
  Parking nearby is limited and often sells out. Trains and buses stop a short walk from the main gate.
  The closest lots need a prepaid pass. Rideshare pickup is on the east side.`);

const ACCESSIBILITY_NOTES = phrases(`
  Every gate is step-free, with wheelchair and companion seats on each level. Guest Services lends sensory kits.
  Elevators serve all levels. Ask Guest Services for a listening device or a wheelchair escort to your seat.
  Accessible parking and drop-off are beside the main gate. A quiet room is open on the main concourse.`);

const LOTS = [
  { name: 'Lot A', note: 'Closest to the main gate', bookable: true },
  { name: 'Lot C', note: 'Accessible spaces and drop-off' },
  { name: 'North Garage', note: 'Covered, with EV charging', bookable: true },
  { name: 'Lot K' },
  { name: 'Economy Lot', bookable: true },
];

const STANDS = [
  ['Corner Coffee', 'Lower Level', '9', 'Coffee | Hot chocolate | Donuts'],
  ['The Carvery', 'Lower Level', '12', 'Italian beef | Turkey club | Kettle chips'],
  ['Tunnel Taps', 'Lower Level', '21', 'Craft beer | Cider | Wine'],
  ['Fresh Market', 'Lower Level', '3', 'Salads | Fruit cups | Gluten-free wraps'],
  ['Taco Cantina', 'Main Concourse', '104', 'Tacos | Nachos | Horchata'],
  ['Churro Cart', 'Main Concourse', '104A', 'Churros | Lemonade'],
  ['Hometown Dogs', 'Main Concourse', '110', 'Hot dogs | Bratwurst | Fries'],
  ['Overtime Pizza', 'Main Concourse', '117', 'Pizza | Garlic knots | Soda'],
  ['The Smokehouse', 'Main Concourse', '122', 'Brisket | Pulled pork | Mac and cheese'],
  ['Garden Grill', 'Main Concourse', '131', 'Veggie burgers | Vegan bowls'],
  ['Skyline Burgers', 'Upper Level', '305', 'Burgers | Fries | Milkshakes'],
  ['Twist & Pop', 'Upper Level', '314', 'Pretzels | Popcorn | Soda'],
  ['The Coop', 'Upper Level', '322', 'Chicken tenders | Wings'],
  ['Top Row Scoops', 'Upper Level', '330', 'Ice cream | Root beer floats'],
].map(([name, level, section, offerings]) => ({
  name,
  level,
  section,
  offerings: phrases(offerings),
}));

const nearby = (degrees, random) =>
  Number((degrees + (random.pick([-1, 1]) * random.between(10, 30)) / 10000).toFixed(4));

/** The venue as checked, with every block, lot and stand. */
export const withFullGuide = (venue, today) => {
  const random = randomFor('guide', venue.id);
  const infoBlock = (page, texts) => ({
    text: random.pick(texts),
    sourceUrl: `https://example.com/${venue.id}/${page}`,
    readAt: addDays(today, -random.between(2, 30)),
  });
  return {
    ...venue,
    checked: true,
    bagPolicy: infoBlock('bags', BAG_POLICIES),
    parking: infoBlock('parking', PARKING_NOTES),
    accessibility: infoBlock('accessibility', ACCESSIBILITY_NOTES),
    parkingLots: LOTS.map(({ bookable, ...lot }, index) => ({
      id: `${venue.id}-lot-${index + 1}`,
      ...lot,
      lat: nearby(venue.lat, random),
      lng: nearby(venue.lng, random),
      ...(bookable && { partnerUrl: `https://example.com/park/${venue.id}/${index + 1}` }),
    })),
    stands: STANDS.map((stand, index) => ({ id: `${venue.id}-stand-${index + 1}`, ...stand })),
  };
};

/** The venue as checked, with only some of the lots, and some of the stands or none. */
export const withPartialGuide = (venue, today) => {
  const random = randomFor('partial guide', venue.id);
  const full = withFullGuide(venue, today);
  const standCount = random.chance(0.7) ? random.between(3, 9) : 0;
  return {
    ...full,
    parkingLots: random.shuffled(full.parkingLots).slice(0, random.between(1, 4)),
    stands: random.shuffled(full.stands).slice(0, standCount),
  };
};
