import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { CropFrame } from '../../components/publishing/CropFrame';
import { NoPreviewView } from '../../components/publishing/NoPreviewView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useLayoutSize } from '../../hooks/playback/useLayoutSize';
import { useStagedFileUri } from '../../hooks/publishing/useStagedFile';
import { spacing } from '../../theme';
import { FULL_CROP, zoomCrop } from '../../utils/publishing/crop';
import { PhotoStrip } from './PhotoStrip';
import { RemoveFileButton } from './RemoveFileButton';

const ZOOM_STEP = 1.25;
const ORIGINAL_OPTION = { value: null, label: 'Original' };
const ASPECT_OPTIONS = {
  image: [
    ORIGINAL_OPTION,
    { value: 1, label: 'Square' },
    { value: 4 / 5, label: '4:5' },
    { value: 16 / 9, label: '16:9' },
  ],
  story: [ORIGINAL_OPTION, { value: 9 / 16, label: 'Full screen' }],
};

export function CropStep({ editor, onNext }) {
  const { draft } = editor;
  const [selectedId, setSelectedId] = useState(null);
  const [bounds, handleLayout] = useLayoutSize();
  const index = Math.max(
    0,
    draft.files.findIndex(({ id }) => id === selectedId),
  );
  const file = draft.files[index];
  const uri = useStagedFileUri(file.id);
  const crop = file.crop ?? FULL_CROP;
  const canCrop = file.width > 0;
  const setCrop = (nextCrop) => editor.updateFile(file.id, { crop: nextCrop });

  return (
    <ScreenLayout
      title="Crop"
      headerRight={<RemoveFileButton file={file} onRemove={() => editor.removeFile(file.id)} />}
      footer={<Button label="Next" onPress={onNext} />}
    >
      <View style={styles.content}>
        <View style={styles.preview} onLayout={handleLayout}>
          {!canCrop && <NoPreviewView />}
          {canCrop && bounds && (
            <CropFrame
              key={`${file.id}:${draft.cropAspect}`}
              uri={uri}
              size={file}
              crop={crop}
              bounds={bounds}
              onChange={setCrop}
            />
          )}
        </View>
        <View style={styles.tools}>
          <IconButton
            icon={ZoomOut}
            label="Zoom out"
            isDisabled={!canCrop}
            onPress={() => setCrop(zoomCrop(crop, 1 / ZOOM_STEP))}
          />
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            isDisabled={!canCrop}
            onPress={() => setCrop(zoomCrop(crop, ZOOM_STEP))}
          />
          {draft.files.length > 1 && (
            <IconButton
              icon={ArrowLeftToLine}
              label="Move photo earlier"
              isDisabled={index === 0}
              onPress={() => editor.moveFileEarlier(index)}
            />
          )}
        </View>
        <ChipRow
          options={ASPECT_OPTIONS[draft.kind]}
          value={draft.cropAspect}
          onChange={editor.setCropAspect}
        />
        {draft.kind === 'image' && (
          <PhotoStrip draft={draft} selectedId={file.id} onSelect={setSelectedId} />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: spacing.gutter,
  },
  tools: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
