import Page from '../../../components/layout/Page';
import Screen from '../../../components/layout/Screen';
import Note from '../../../components/Note';
import SectionTitle from '../../../components/SectionTitle';
import { WIDGET_NAMES } from '../../../services/widgetStore';
import HowToAdd from '../components/HowToAdd';
import WidgetOffer from '../components/WidgetOffer';
import { useWidgetEntry } from '../useWidgetEntry';

const WidgetsScreen = () => {
  const entry = useWidgetEntry();
  return (
    <Screen title="Widgets">
      <Page>
        <WidgetOffer
          widgetName={WIDGET_NAMES.next}
          title="Next promo"
          description="The next giveaway or theme night for your teams."
          entry={entry}
        />
        <WidgetOffer
          widgetName={WIDGET_NAMES.week}
          title="Your week"
          description="Promos for your teams over the next seven days."
          entry={entry}
        />
        <SectionTitle title="How to add one" />
        <HowToAdd />
        <Note text="Widgets move on by themselves as days pass. Open FirstFans once a week so they hear of changes." />
      </Page>
    </Screen>
  );
};

export default WidgetsScreen;
