import { Colors, Space, TextStyles } from '@firstfans/mobile/src/theme/theme';
import { StyleSheet, Text, Pressable, View } from 'react-native';
import { PAGES } from './pages';

const Banner = ({ text, pageName, onOpen }) => {
  const links = pageName ? [[undefined, { title: 'Back to the app' }]] : Object.entries(PAGES);
  return (
    <View role="banner" style={styles.banner}>
      <Text numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {links.map(([name, { title }]) => (
        <Pressable key={title} role="button" style={styles.link} onPress={() => onOpen(name)}>
          <Text style={styles.linkText}>{title}</Text>
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingHorizontal: Space.md,
    backgroundColor: Colors.floating,
  },
  text: { ...TextStyles.label, flex: 1, color: Colors.textSoft },
  link: { paddingVertical: Space.xs },
  linkText: { ...TextStyles.tag, color: Colors.gold },
});

export default Banner;
