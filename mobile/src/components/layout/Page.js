import { ScrollView, StyleSheet, View } from 'react-native';
import { Space } from '../../theme/theme';
import { KeepInViewContext, useKeepInView } from './useKeepInView';
import { usePageProps } from './usePageProps';

/** The scrolling body of a screen or sheet. For long lists there is PageList. */
const Page = ({ children }) => {
  const { keepInView, contentRef, scrollProps } = useKeepInView();
  return (
    <ScrollView {...usePageProps()} {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: Space.md },
});

export default Page;
