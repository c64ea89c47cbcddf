import ToolsPage from '../tools/ToolsPage';
import HomeScreenPage from '../widgets/HomeScreenPage';

/**
 * The preview's own pages, each `{ title, Page }` under the name that follows /dev/ in its address.
 * A Page gets `services`, and `openApp(link)`, which acts as a tap on a link would on a phone.
 */
export const PAGES = {
  widgets: { title: 'Home screen', Page: HomeScreenPage },
  tools: { title: 'Tools', Page: ToolsPage },
};
