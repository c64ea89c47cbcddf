import SectionTitle from '../../../components/SectionTitle';
import Tag from '../../../components/Tag';
import Stands from './Stands';
import VenueFacts from './VenueFacts';

/** The whole guide, for a Page. `children` go under the venue's name. */
const VenueGuide = ({ venue, standFilter, children }) => (
  <>
    <SectionTitle title={venue.name}>
      {venue.checked && <Tag icon="check-decagram" text="Checked" />}
    </SectionTitle>
    {children}
    <VenueFacts venue={venue} />
    {venue.stands.length > 0 && <Stands venue={venue} filter={standFilter} />}
  </>
);

export default VenueGuide;
