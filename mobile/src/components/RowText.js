import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** A row's title over its quieter detail, taking the width that is left. */
const RowText = ({ title, detail, titleLines, titleStyle, children }) => (
  <View style={styles.text}>
    <AppText variant="strong" numberOfLines={titleLines} style={titleStyle}>
      {title}
    </AppText>
    {detail ? (
      <AppText variant="caption" color="textMuted">
        {detail}
      </AppText>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default RowText;
