import { useState } from 'react';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import DeferredMount from '../../../components/DeferredMount';
import EmptyState from '../../../components/EmptyState';
import PageList from '../../../components/layout/PageList';
import { useOpen, useSelectedId } from '../../../components/layout/Pane';
import Note from '../../../components/Note';
import SectionTitle from '../../../components/SectionTitle';
import { countText } from '../../../utils/text';
import PromoRow from '../../promotions/components/PromoRow';
import { NO_PROMOS } from '../../promotions/promoText';
import SponsoredCard from '../../sponsored/components/SponsoredCard';
import BestThisWeek from './BestThisWeek';
import NextPromoCard from './NextPromoCard';

// A fan of many teams would otherwise never scroll as far as "Best this week".
const FIRST_ROWS = 15;

const HomeFeed = ({ next, week, best, sponsored }) => {
  const open = useOpen();
  const [showsAll, setShowsAll] = useState(false);
  const [isNarrowed, setNarrowed] = useState(false);
  const selectedId = useSelectedId('Promotion', next?.id);

  // In a week of a hundred promos, the giveaways would be lost among the fireworks.
  const highlights = week.filter((promo) => promo.highlighted);
  const canNarrow = week.length > FIRST_ROWS && highlights.length > 0;
  const promos = canNarrow && isNarrowed ? highlights : week;
  const rows = showsAll ? promos : promos.slice(0, FIRST_ROWS);

  const yourWeek = {
    key: 'week',
    title: 'Your week',
    aside: !canNarrow && countText(week.length, 'promo'),
    control: canNarrow && (
      <Chip title="Highlights" isOn={isNarrowed} onPress={() => setNarrowed(!isNarrowed)} />
    ),
    data: rows,
    renderRow: (promo, place) => (
      <PromoRow promo={promo} isSelected={promo.id === selectedId} {...place} />
    ),
  };

  const header = next ? (
    <NextPromoCard promo={next} />
  ) : (
    <EmptyState
      icon="gift-outline"
      title={NO_PROMOS}
      message="Your teams' next promo will show here."
    >
      <Button title="Find more teams" onPress={() => open('Discover')} />
    </EmptyState>
  );

  const footer = (
    <>
      {next && week.length === 0 && (
        <>
          <SectionTitle title="Your week" />
          <Note icon="calendar-blank-outline" text="No promos in the next 7 days." />
        </>
      )}
      {rows.length < promos.length && (
        <Button title={`Show all ${promos.length}`} onPress={() => setShowsAll(true)} />
      )}
      <DeferredMount>
        {best.length > 0 && <BestThisWeek promos={best} selectedId={selectedId} />}
        {sponsored.map((card) => (
          <SponsoredCard key={card.id} card={card} />
        ))}
      </DeferredMount>
    </>
  );

  return <PageList header={header} sections={[yourWeek]} footer={footer} />;
};

export default HomeFeed;
