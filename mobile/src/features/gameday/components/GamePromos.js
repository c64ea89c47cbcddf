import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useOpen } from '../../../components/layout/Pane';
import Wrap from '../../../components/layout/Wrap';
import Note from '../../../components/Note';
import TextButton from '../../../components/TextButton';
import Touchable from '../../../components/Touchable';
import { Colors, Space, TOUCH_TARGET } from '../../../theme/theme';
import { EligibilityTag, SpecialTicketTag, StatusTag } from '../../promotions/components/PromoTags';
import { isLimited } from '../../promotions/promoRules';
import { CATEGORY_LOOKS } from '../../promotions/promoText';

const FIRST_PROMOS = 3;

// These go first, so that folding a long list does not hide them.
const needsPlanning = (promo) => isLimited(promo) || promo.ticketPackage === true;

/** The stub of Game Day's ticket. */
const GamePromos = ({ promos }) => {
  const open = useOpen();
  const [showsAll, setShowsAll] = useState(false);
  const isFoldable = promos.length > FIRST_PROMOS + 1;
  const inOrder = [...promos].sort((a, b) => needsPlanning(b) - needsPlanning(a));
  const shown = isFoldable && !showsAll ? inOrder.slice(0, FIRST_PROMOS) : inOrder;

  if (promos.length === 0) {
    return (
      <Note icon="gift-off-outline" text="No promos announced for this game" style={styles.none} />
    );
  }
  return (
    <>
      {shown.map((promo, index) => (
        <Touchable
          key={promo.id}
          style={[styles.promo, index > 0 && styles.divided]}
          onPress={() => open('Promotion', { id: promo.id })}
        >
          <Icon name={CATEGORY_LOOKS[promo.category].icon} color="gold" />
          <Wrap style={styles.words}>
            <AppText variant="strong" numberOfLines={2} style={styles.title}>
              {promo.title}
            </AppText>
            <StatusTag promo={promo} />
            <EligibilityTag promo={promo} />
            <SpecialTicketTag promo={promo} />
          </Wrap>
          <Icon name="chevron-right" color="textMuted" />
        </Touchable>
      ))}
      {isFoldable && (
        <TextButton
          title={showsAll ? 'Show fewer' : `Show all ${promos.length} promos`}
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          aria-expanded={showsAll}
          style={styles.divided}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  none: { minHeight: TOUCH_TARGET },
  promo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingVertical: Space.sm + Space.xxs,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: Colors.hairline },
  words: { flex: 1, rowGap: Space.xs },
  title: { flexGrow: 1 },
});

export default GamePromos;
