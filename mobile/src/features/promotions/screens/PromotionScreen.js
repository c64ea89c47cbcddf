import { hasPromoDayPassed } from '@firstfans/contract';
import { useCatalog } from '../../../api/useCatalog';
import AppText from '../../../components/AppText';
import CatalogGate from '../../../components/CatalogGate';
import DeferredMount from '../../../components/DeferredMount';
import Page from '../../../components/layout/Page';
import { useOpen } from '../../../components/layout/Pane';
import Screen from '../../../components/layout/Screen';
import Note from '../../../components/Note';
import TeamLine from '../../../components/TeamLine';
import Touchable from '../../../components/Touchable';
import { dayWithYearText } from '../../../utils/dateText';
import { opponentText } from '../../../utils/teamText';
import GamePlan from '../components/GamePlan';
import PromoActions from '../components/PromoActions';
import PromoFacts from '../components/PromoFacts';
import PromoTicket from '../components/PromoTicket';
import { CATEGORY_LOOKS, CHECK_WITH_TEAM } from '../promoText';

const SKELETON = ['ticket', 'controls', 'banner', 'heading', 'banner'];

const PromotionScreen = ({ id }) => {
  const open = useOpen();
  const result = useCatalog(
    (catalog, now) => {
      const promo = catalog.promo(id);
      if (!promo) return undefined;
      const venue = catalog.venueWithGuide(promo.venue.id);
      return { promo, venue, hasPassed: hasPromoDayPassed(promo, now) };
    },
    [id],
  );

  return (
    <Screen title="Promotion">
      <CatalogGate result={result} skeleton={SKELETON} lookingFor={{ noun: 'promotion', id }}>
        {({ promo, venue, hasPassed }) => (
          <Page key={promo.id}>
            <PromoTicket
              promo={promo}
              eyebrow={CATEGORY_LOOKS[promo.category].label}
              titleProps={{ role: 'heading', 'aria-level': 2 }}
              stubEnd={
                <AppText variant="caption" color="textMuted">
                  {venue.name}
                </AppText>
              }
            >
              <Touchable
                accessibilityHint="Opens the team"
                onPress={() => open('Team', { id: promo.teamId })}
              >
                <TeamLine team={promo.team} detail={opponentText(promo)} isLink />
              </Touchable>
            </PromoTicket>
            {hasPassed && (
              <Note
                icon="history"
                color="warning"
                text={`This was on ${dayWithYearText(promo.date)}.`}
              />
            )}
            <PromoActions promo={promo} />
            <PromoFacts promo={promo} />
            <Note text={CHECK_WITH_TEAM} />
            <DeferredMount>
              <GamePlan promo={promo} venue={venue} />
            </DeferredMount>
          </Page>
        )}
      </CatalogGate>
    </Screen>
  );
};

export default PromotionScreen;
