import {
  aGame,
  anInfoBlock,
  aPromotion,
  aSponsoredCard,
  aTeam,
  aVenue,
} from '../../../test/support/records';

/** 2:28 PM in Chicago, the day before the first game. */
export const NOW = Date.parse('2027-01-13T20:28:00Z');

export const SMALL_CATALOG = {
  venues: [aVenue({ checked: true, bagPolicy: anInfoBlock() })],
  teams: [aTeam(), aTeam({ id: 'hawks', name: 'Chicago Blackhawks', sport: 'hockey' })],
  games: [
    aGame(),
    aGame({ id: 'hawks-jan-16', teamId: 'hawks', date: '2027-01-16', startUtc: undefined }),
  ],
  promotions: [
    aPromotion({ gameId: 'bulls-jan-14', highlighted: true }),
    aPromotion({
      id: 'fiesta',
      teamId: 'hawks',
      gameId: 'hawks-jan-16',
      date: '2027-01-16',
      title: 'Noche de Piñatas 🎉',
      category: 'theme',
    }),
  ],
  sponsoredCards: [aSponsoredCard()],
};
