import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { POST_KINDS } from '../../../functions/common/postKinds';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { confirmAction, showActionMenu } from '../../hooks/overlays';
import { useAddMedia } from '../../hooks/publishing/useAddMedia';
import { colors, radii, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { StagedThumbnail } from './StagedThumbnail';

const THUMBNAIL_SIZE = 52;
const CAMERA_DENIED_REASON = 'capture-camera-denied';

async function offerSettings(error) {
  if (error.reason !== CAMERA_DENIED_REASON) return;
  const isConfirmed = await confirmAction({
    title: 'Camera access is off',
    message: getErrorMessage(error),
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await Linking.openSettings();
}

export function PhotoStrip({ draft, selectedId, onSelect }) {
  const addMedia = useAddMedia(draft, { inlineReasons: [CAMERA_DENIED_REASON] });

  function showSources() {
    showActionMenu({
      title: 'Add photos',
      actions: [
        { label: 'Choose from library', icon: Images, onPress: () => addMedia.mutate('library') },
        {
          label: 'Take a photo',
          icon: Camera,
          onPress: () => addMedia.mutate('photo', { onError: offerSettings }),
        },
      ],
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {draft.files.map((file, index) => (
        <PressableScale
          key={file.id}
          aria-label={`Photo ${index + 1}`}
          aria-selected={file.id === selectedId}
          onPress={() => onSelect(file.id)}
          style={[styles.photo, file.id === selectedId && styles.selected]}
        >
          <StagedThumbnail kind={draft.kind} file={file} size={THUMBNAIL_SIZE} />
        </PressableScale>
      ))}
      {draft.files.length < POST_KINDS.image.maxFileCount && (
        <IconButton
          icon={Plus}
          label="Add photos"
          variant="surface"
          isDisabled={addMedia.isPending}
          onPress={showSources}
          style={styles.add}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.gutter },
  photo: { padding: 2, borderRadius: radii.media, borderWidth: 2, borderColor: colors.transparent },
  selected: { borderColor: colors.accent },
  add: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, marginLeft: spacing.xs },
});
