import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useLayoutSize } from '../../hooks/playback/useLayoutSize';
import { useAddMedia } from '../../hooks/publishing/useAddMedia';
import { colors, sizes, spacing } from '../../theme';
import { DraftThumbnail } from './DraftThumbnail';

const MAX_COVER_SIZE = 260;
// The button below the cover, and the play button below that.
const CONTROLS_HEIGHT = 148;

export function AudioCoverPicker({ editor }) {
  const { draft } = editor;
  const addMedia = useAddMedia(draft);
  const [size, handleLayout] = useLayoutSize();
  const [, cover] = draft.files;

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.picker]}>
      {size && (
        <DraftThumbnail
          draft={draft}
          size={Math.min(MAX_COVER_SIZE, size.height - CONTROLS_HEIGHT)}
        />
      )}
      <Button
        icon={cover ? X : ImagePlus}
        label={cover ? 'Remove cover' : 'Add a cover'}
        variant="secondary"
        isCompact
        isLoading={addMedia.isPending}
        onPress={() => (cover ? editor.removeFile(cover.id) : addMedia.mutate('cover'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: sizes.touchTarget,
    backgroundColor: colors.surface,
  },
});
