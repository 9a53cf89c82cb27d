import Hash from 'lucide-react-native/icons/hash';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { IconTile } from '../IconTile';
import { MediaImage } from '../MediaImage';

/** A hash symbol, covered by the image of `link` when there is one. */
export function TopicCover({ link, size = 48 }) {
  return (
    <View aria-hidden style={styles.cover}>
      <IconTile icon={Hash} size={size} />
      {link && <MediaImage link={link} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: radii.control, overflow: 'hidden' } });
