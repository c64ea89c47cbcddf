const CARDS = [
  { name: 'tickets', placement: 'home', title: 'Last-minute seats with no surprise fees' },
  { name: 'parking', placement: 'home', title: 'Book game-day parking and skip the line' },
  { name: 'pizza', placement: 'home', title: 'Two large pizzas for the watch party' },
  { name: 'jersey', placement: 'discover', title: 'Fan gear for the whole family, 20% off' },
  { name: 'display-case', placement: 'discover', title: 'Display cases made for your collection' },
  { name: 'grill', placement: 'discover', title: 'Tailgate grills that fit in the trunk' },
];

export const sponsoredCards = (imageBaseUrl) =>
  CARDS.map(({ name, ...card }) => ({
    id: `sample-${name}`,
    ...card,
    imageUrl: `${imageBaseUrl}/${name}.png`,
    targetUrl: `https://example.com/offers/${name}`,
  }));
