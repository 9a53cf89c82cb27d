import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradients, spacing } from '../../theme';
import { PhotoColumn } from './PhotoColumn';

const LEFT_PHOTOS = [
  require('../../../assets/welcome/mountain-trail.jpg'),
  require('../../../assets/welcome/fig-bowl.jpg'),
  require('../../../assets/welcome/deep-field.jpg'),
  require('../../../assets/welcome/forest-stream.jpg'),
];
const CENTER_PHOTOS = [
  require('../../../assets/welcome/dandelion.jpg'),
  require('../../../assets/welcome/paint-brushes.jpg'),
  require('../../../assets/welcome/two-dogs.jpg'),
  require('../../../assets/welcome/autumn-ridge.jpg'),
];
const RIGHT_PHOTOS = [
  require('../../../assets/welcome/cat.jpg'),
  require('../../../assets/welcome/drum-room.jpg'),
  require('../../../assets/welcome/summit-sunset.jpg'),
  require('../../../assets/welcome/espresso.jpg'),
];

export function PhotoWall() {
  return (
    <View aria-hidden style={styles.wall}>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        <PhotoColumn photos={LEFT_PHOTOS} fromY={-40} toY={-130} />
        <PhotoColumn photos={CENTER_PHOTOS} fromY={-120} toY={-20} />
        <PhotoColumn photos={RIGHT_PHOTOS} fromY={-10} toY={-110} />
      </View>
      <LinearGradient colors={gradients.scrimTop} style={styles.statusBarScrim} />
      <LinearGradient
        colors={gradients.fadeToBackground}
        locations={[0.4, 0.94]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flexGrow: 1, minHeight: 200, overflow: 'hidden' },
  columns: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  statusBarScrim: { height: 96 },
});
