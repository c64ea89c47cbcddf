import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { teamColors } from '../theme/teamColors';
import { Colors, Fonts, Radius } from '../theme/theme';
import { monogramOf } from '../utils/teamText';

const SMALLEST_TEXT = 12;

/** The team's monogram, which its image replaces once that has loaded. */
const TeamBadge = ({ team, size = 40 }) => {
  const [loadedUrl, setLoadedUrl] = useState(null);
  const { badge, onBadge } = teamColors(team);
  const fontSize = Math.max(SMALLEST_TEXT, Math.round(size * 0.29));

  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor: badge }]}>
      <View style={[StyleSheet.absoluteFill, styles.ring]} />
      {loadedUrl !== team.imageUrl && (
        <Text maxFontSizeMultiplier={1} style={[styles.monogram, { fontSize, color: onBadge }]}>
          {monogramOf(team)}
        </Text>
      )}
      {team.imageUrl && (
        <Image
          source={team.imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(team.imageUrl)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    overflow: 'hidden',
  },
  ring: { borderRadius: Radius.pill, borderWidth: 2, borderColor: Colors.ring },
  monogram: { fontFamily: Fonts.bold, letterSpacing: -0.2 },
});

export default TeamBadge;
