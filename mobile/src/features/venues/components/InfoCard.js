import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Wrap from '../../../components/layout/Wrap';
import TextButton from '../../../components/TextButton';
import { useHandOff } from '../../../components/useHandOff';
import { Space } from '../../../theme/theme';
import { dayWithYearText } from '../../../utils/dateText';

const siteOf = (url) => url.split(/[/?#]/)[2].replace(/^www\./, '');

/** One topic of a venue's guide. An info `block` brings its source link and read date. */
const InfoCard = ({ icon, title, block, text = block?.text, style, children }) => {
  const { openLink } = useHandOff();
  return (
    <Card style={[block && styles.sourced, style]}>
      <View style={styles.head}>
        <Icon name={icon} color="gold" />
        <AppText role="heading" aria-level={3} variant="strong" style={styles.title}>
          {title}
        </AppText>
      </View>
      {text && <AppText color="textSoft">{text}</AppText>}
      {children}
      {block && (
        <Wrap style={styles.source}>
          <TextButton
            role="link"
            variant="caption"
            icon="open-in-new"
            title={siteOf(block.sourceUrl)}
            label={`${title} source, ${siteOf(block.sourceUrl)}`}
            onPress={() => openLink(block.sourceUrl)}
          />
          <AppText variant="caption" color="textMuted" style={styles.readAt}>
            Read {dayWithYearText(block.readAt)}
          </AppText>
        </Wrap>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  sourced: { paddingBottom: Space.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  title: { flex: 1 },
  source: { rowGap: 0, marginTop: 'auto' },
  readAt: { paddingVertical: Space.sm },
});

export default InfoCard;
