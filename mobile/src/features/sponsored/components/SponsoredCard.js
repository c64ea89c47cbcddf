import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CardRow from '../../../components/CardRow';
import Icon from '../../../components/Icon';
import { useHandOff } from '../../../components/useHandOff';
import { Colors, Radius } from '../../../theme/theme';

const SponsoredCard = ({ card }) => {
  const { openLink } = useHandOff();
  const [brokenUrl, setBrokenUrl] = useState();

  return (
    <CardRow
      isFirst
      isLast
      role="link"
      label={`Sponsored: ${card.title}`}
      onPress={() => openLink(card.targetUrl)}
    >
      {card.imageUrl !== brokenUrl && (
        <Image
          source={card.imageUrl}
          accessibilityLabel=""
          style={styles.image}
          onError={() => setBrokenUrl(card.imageUrl)}
        />
      )}
      <View style={styles.text}>
        <AppText variant="label" color="textMuted">
          Sponsored
        </AppText>
        <AppText variant="strong">{card.title}</AppText>
      </View>
      <Icon name="open-in-new" size={18} color="textMuted" />
    </CardRow>
  );
};

const styles = StyleSheet.create({
  image: { width: 56, height: 56, borderRadius: Radius.control, backgroundColor: Colors.control },
  text: { flex: 1 },
});

export default SponsoredCard;
