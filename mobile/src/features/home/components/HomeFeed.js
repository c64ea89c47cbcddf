import { useState } from 'react';
import Button from '../../../components/Button';
import CardRow from '../../../components/CardRow';
import Icon from '../../../components/Icon';
import PageList from '../../../components/layout/PageList';
import { useSelectedId } from '../../../components/layout/Pane';
import Note from '../../../components/Note';
import RowText from '../../../components/RowText';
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
  const [showsAll, setShowsAll] = useState(false);
  const selectedId = useSelectedId('Promotion', next?.id);
  const rows = showsAll ? week : week.slice(0, FIRST_ROWS);

  const yourWeek = {
    key: 'week',
    title: 'Your week',
    aside: countText(week.length, 'promo'),
    data: rows,
    renderRow: (promo, place) => (
      <PromoRow promo={promo} isSelected={promo.id === selectedId} {...place} />
    ),
  };

  const header = next ? (
    <NextPromoCard promo={next} />
  ) : (
    <CardRow isFirst isLast>
      <Icon name="gift-outline" size={28} color="gold" />
      <RowText title={NO_PROMOS} detail="Your teams' next promo will show here." />
    </CardRow>
  );

  const footer = (
    <>
      {next && week.length === 0 && (
        <>
          <SectionTitle title="Your week" />
          <Note icon="calendar-blank-outline" text="No promos in the next 7 days." />
        </>
      )}
      {rows.length < week.length && (
        <Button title={`Show all ${week.length}`} onPress={() => setShowsAll(true)} />
      )}
      {best.length > 0 && <BestThisWeek promos={best} selectedId={selectedId} />}
      {sponsored.map((card) => (
        <SponsoredCard key={card.id} card={card} />
      ))}
    </>
  );

  return <PageList header={header} sections={[yourWeek]} footer={footer} />;
};

export default HomeFeed;
