import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CardRow, { placeInCard } from '../../../components/CardRow';
import Note from '../../../components/Note';
import RowText from '../../../components/RowText';
import SearchField from '../../../components/SearchField';
import SectionTitle from '../../../components/SectionTitle';
import Segments from '../../../components/Segments';
import { Colors, Radius, Space } from '../../../theme/theme';
import { dotted, spoken } from '../../../utils/text';
import { findStands, standsOf } from '../venueRules';

/** Held by the screen, so that it outlives the guide moving from one pane to another. */
export const useStandFilter = () => useState({ query: '', level: undefined });

const StandRow = ({ stand: { name, level, section, offerings }, showsLevel, ...place }) => (
  <CardRow
    {...place}
    accessible
    role="group"
    aria-label={spoken(name, `section ${section}`, level, ...offerings)}
  >
    <View style={styles.section}>
      <AppText variant="strong">{section}</AppText>
    </View>
    <RowText title={name} detail={dotted(showsLevel && level, offerings.join(', '))} />
  </CardRow>
);

const Stands = ({ venue, filter: [filter, setFilter] }) => {
  const stands = useMemo(() => standsOf(venue), [venue]);
  const levels = [...new Set(stands.map((stand) => stand.level))];
  const level = levels.includes(filter.level) ? filter.level : levels[0];
  const query = filter.query.trim();
  const shown = query ? findStands(stands, query) : stands.filter((stand) => stand.level === level);

  return (
    <>
      <SectionTitle title="Food and drink" />
      <SearchField
        label="Filter stands"
        placeholder="Tacos, beer, 104…"
        value={filter.query}
        onChangeText={(text) => setFilter({ level, query: text })}
      />
      {!query && (
        <Segments
          names={levels}
          chosen={level}
          onChoose={(name) => setFilter({ level: name, query })}
        />
      )}
      <View>
        {shown.map((stand, index) => (
          <StandRow
            key={stand.id}
            stand={stand}
            showsLevel={query !== ''}
            {...placeInCard(index, shown.length)}
          />
        ))}
        {shown.length === 0 && <Note text={`No stand matches “${query}”.`} />}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  section: {
    alignItems: 'center',
    minWidth: 52,
    maxWidth: '40%',
    paddingHorizontal: Space.xs,
    paddingVertical: Space.md,
    borderRadius: Radius.control,
    backgroundColor: Colors.control,
  },
});

export default Stands;
