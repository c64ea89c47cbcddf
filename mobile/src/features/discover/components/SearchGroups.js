import { useState } from 'react';
import { useSelector } from 'react-redux';
import PageList from '../../../components/layout/PageList';
import { useOpen, usePane } from '../../../components/layout/Pane';
import LinkRow from '../../../components/LinkRow';
import TextButton from '../../../components/TextButton';
import { milesText, nearestFirst } from '../../../utils/distance';
import { dotted } from '../../../utils/text';
import PromoRow from '../../promotions/components/PromoRow';
import TeamRow from '../../teams/components/TeamRow';
import { selectDiscover } from '../discoverSlice';
import NearestFirstChip from './NearestFirstChip';

// So that one long group does not push the others out of sight.
const FIRST_ROWS = { Teams: 5, Promotions: 8 };

const teamsText = ([first, ...others]) =>
  others.length > 1
    ? `${first} and ${others.length} other teams`
    : [first, ...others].join(' and ');

const SearchGroups = ({ found: { teams, promos, venues, cities }, empty }) => {
  const open = useOpen();
  const { detail } = usePane();
  const position = useSelector((state) => selectDiscover(state).position);
  const [unfolded, setUnfolded] = useState([]);
  const isOpen = (screenName, id) => detail?.name === screenName && detail.params.id === id;

  const sections = [
    {
      title: 'Teams',
      data: teams,
      renderRow: (team, place) => (
        <TeamRow team={team} isSelected={isOpen('Team', team.id)} {...place} />
      ),
    },
    {
      title: 'Promotions',
      data: promos,
      renderRow: (promo, place) => (
        <PromoRow promo={promo} isSelected={isOpen('Promotion', promo.id)} {...place} />
      ),
    },
    {
      title: 'Venues',
      control: <NearestFirstChip />,
      data: position ? nearestFirst(venues, position) : venues,
      renderRow: ({ id, name, city, miles }, place) => (
        <LinkRow
          icon="stadium-variant"
          title={name}
          detail={dotted(city, position && milesText(miles))}
          isSelected={isOpen('Venue', id)}
          onPress={() => open('Venue', { id })}
          {...place}
        />
      ),
    },
    {
      title: 'Cities',
      data: cities,
      renderRow: ({ name, teamIds, teamNames }, place) => (
        <LinkRow
          icon="city-variant-outline"
          title={name}
          detail={teamsText(teamNames)}
          isSelected={isOpen('City', name)}
          onPress={() => open('City', { id: name, teamIds })}
          {...place}
        />
      ),
    },
  ];

  const folded = (section) => {
    const { title, data } = section;
    const shown = unfolded.includes(title) ? data : data.slice(0, FIRST_ROWS[title]);
    const showAll = shown.length < data.length && (
      <TextButton
        title={`Show all ${data.length}`}
        label={`Show all ${data.length} ${title.toLowerCase()}`}
        onPress={() => setUnfolded([...unfolded, title])}
      />
    );
    return { control: showAll, ...section, key: title, data: shown };
  };

  return <PageList sections={sections.map(folded)} empty={empty} />;
};

export default SearchGroups;
