import { useSelector } from 'react-redux';
import PageList from '../../../components/layout/PageList';
import { useOpen, usePane } from '../../../components/layout/Pane';
import LinkRow from '../../../components/LinkRow';
import { milesText, nearestFirst } from '../../../utils/distance';
import { countText, dotted } from '../../../utils/text';
import PromoRow from '../../promotions/components/PromoRow';
import TeamRow from '../../teams/components/TeamRow';
import { selectDiscover } from '../discoverSlice';
import NearestFirstChip from './NearestFirstChip';

const SearchGroups = ({ found: { teams, promos, venues, cities }, empty }) => {
  const open = useOpen();
  const { detail } = usePane();
  const position = useSelector((state) => selectDiscover(state).position);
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
          detail={
            teamNames.length > 2
              ? `${teamNames[0]} and ${countText(teamNames.length - 1, 'other team')}`
              : teamNames.join(' and ')
          }
          isSelected={isOpen('City', name)}
          onPress={() => open('City', { id: name, teamIds })}
          {...place}
        />
      ),
    },
  ];

  return (
    <PageList
      sections={sections.map((section) => ({ ...section, key: section.title }))}
      empty={empty}
    />
  );
};

export default SearchGroups;
