import { SectionList, StyleSheet, View } from 'react-native';
import { Space } from '../../theme/theme';
import { placeInCard } from '../CardRow';
import SectionTitle from '../SectionTitle';
import { usePageProps } from './usePageProps';

const renderItem = ({ item, index, section }) =>
  section.renderRow(item, placeInCard(index, section.data.length));

const renderSectionHeader = ({ section: { title, aside, control } }) =>
  title ? (
    <SectionTitle title={title} aside={aside} style={styles.above}>
      {control}
    </SectionTitle>
  ) : null;

const renderSectionFooter = () => <View style={styles.gap} />;

/**
 * A virtualized scrolling body. A section is `{ key, title, aside, control, data, renderRow }`, and
 * `renderRow(item, place)` gets the `isFirst` and `isLast` that a CardRow takes.
 */
const PageList = ({ sections, header, footer, empty, ...props }) => (
  <SectionList
    {...usePageProps()}
    sections={sections.filter(({ data }) => data.length > 0)}
    renderItem={renderItem}
    renderSectionHeader={renderSectionHeader}
    renderSectionFooter={renderSectionFooter}
    stickySectionHeadersEnabled={false}
    initialNumToRender={14}
    windowSize={5}
    ListHeaderComponent={header && <View style={[styles.stack, styles.above]}>{header}</View>}
    ListFooterComponent={footer && <View style={styles.stack}>{footer}</View>}
    ListEmptyComponent={empty}
    {...props}
  />
);

const styles = StyleSheet.create({
  stack: { gap: Space.md },
  above: { paddingBottom: Space.md },
  gap: { height: Space.md },
});

export default PageList;
