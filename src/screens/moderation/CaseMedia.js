import { StyleSheet } from 'react-native';
import { MediaImage } from '../../components/MediaImage';
import { Notice } from '../../components/Notice';
import { useCaptureBlock } from '../../hooks/playback/useCaptureBlock';
import { colors, radii } from '../../theme';
import { CasePlayer } from './CasePlayer';

/** Reported media can be exclusive or harmful, so it is neither cached on disk nor capturable. */
export function CaseMedia({ items }) {
  useCaptureBlock();
  if (items.length === 0) return <Notice message="The media is no longer stored." />;

  return items.map(({ type, link, altText }) =>
    type === 'image' ? (
      <MediaImage
        key={link.key}
        link={link}
        isExclusive
        accessible
        accessibilityLabel={altText || 'Reported image'}
        contentFit="contain"
        style={styles.frame}
      />
    ) : (
      <CasePlayer
        key={link.url}
        url={link.url}
        label={`Reported ${type}`}
        style={[styles.frame, type === 'audio' && styles.audioFrame]}
      />
    ),
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    backgroundColor: colors.black,
    borderRadius: radii.media,
    overflow: 'hidden',
  },
  audioFrame: { aspectRatio: 2 },
});
