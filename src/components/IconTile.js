import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { tones } from '../theme/tones';

export function IconTile({ icon: Icon, tone = 'accent', size = 40 }) {
  const { fill, content } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon size={size / 2} color={colors[content]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
