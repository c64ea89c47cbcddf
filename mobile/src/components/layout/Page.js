import { ScrollView, StyleSheet } from 'react-native';
import { Space } from '../../theme/theme';
import { KeepInViewContext, useKeepInView } from './useKeepInView';
import { usePageProps } from './usePageProps';

/** The scrolling body of a screen or sheet. For long lists there is PageList. */
const Page = ({ children }) => {
  const { contentContainerStyle, ...pageProps } = usePageProps();
  const { keepInView, scrollProps } = useKeepInView();
  return (
    <ScrollView
      {...pageProps}
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, styles.spaced]}
    >
      <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  spaced: { gap: Space.md },
});

export default Page;
