import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useAddMedia } from '../../hooks/publishing/useAddMedia';
import { colors, spacing } from '../../theme';
import { DraftThumbnail } from './DraftThumbnail';

const COVER_SIZE = 148;

export function AudioCoverPicker({ editor }) {
  const { draft } = editor;
  const addMedia = useAddMedia(draft);
  const [, cover] = draft.files;

  return (
    <View style={[StyleSheet.absoluteFill, styles.picker]}>
      <DraftThumbnail draft={draft} size={COVER_SIZE} />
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
    backgroundColor: colors.surface,
  },
});
