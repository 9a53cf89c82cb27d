import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { ThumbnailFrame } from '../../components/publishing/ThumbnailFrame';
import { useStagedFileUri, useVideoFrames } from '../../hooks/publishing/useStagedFile';
import { createCenteredCrop, FULL_CROP } from '../../utils/publishing/crop';
import { getCoverTime } from '../../utils/publishing/trim';

/** Shows a file of a draft as it will be published: a photo's crop, or a video's cover. */
export function StagedThumbnail({ kind, file, size }) {
  const uri = useStagedFileUri(file.id);
  const [coverFrame] = useVideoFrames(file, [getCoverTime(file)]);
  const { x, y, width, height } =
    (file.crop && createCenteredCrop(file, 1, file.crop)) ?? FULL_CROP;
  const placement = {
    left: `${(-100 * x) / width}%`,
    top: `${(-100 * y) / height}%`,
    width: `${100 / width}%`,
    height: `${100 / height}%`,
  };
  const source = file.mediaType === 'image' ? uri : coverFrame;

  return (
    <ThumbnailFrame kind={kind} size={size}>
      {source && <Image source={source} style={[styles.image, placement]} />}
    </ThumbnailFrame>
  );
}

const styles = StyleSheet.create({ image: { position: 'absolute' } });
