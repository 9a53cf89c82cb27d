import { VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { NoPreviewView } from '../../components/publishing/NoPreviewView';
import { Skeleton } from '../../components/Skeleton';
import { useClipPlayer } from '../../hooks/publishing/useClipPlayer';
import { colors, radii, spacing } from '../../theme';
import { createInitialTrim, getRange } from '../../utils/publishing/trim';
import { AudioCoverPicker } from './AudioCoverPicker';
import { TrimControls } from './TrimControls';

/** The preview and timeline of a draft's video or audio file. */
export function ClipEditor({ editor, uri }) {
  const { kind, files } = editor.draft;
  // A drag is shown from local state, and saved to the draft when it ends.
  const [dragEdits, setDragEdits] = useState(null);
  const file = { ...files[0], ...dragEdits };

  const clip = useClipPlayer(uri, {
    range: getRange(file),
    onDurationKnown(durationSec) {
      if (file.durationSec || !(durationSec > 0 && durationSec < Infinity)) return;
      editor.updateFile(file.id, { durationSec, trim: createInitialTrim(kind, durationSec) });
    },
  });

  function editFile(edits, { previewTimeSec, isFinal }) {
    clip.seekTo(previewTimeSec);
    setDragEdits(isFinal ? null : edits);
    if (isFinal) editor.updateFile(file.id, edits);
  }

  if (clip.status === 'error') return <NoPreviewView />;
  return (
    <View style={styles.editor}>
      <View style={styles.preview}>
        <VideoView
          player={clip.player}
          nativeControls={false}
          surfaceType="textureView"
          style={styles.video}
        />
        {kind === 'audio' && <AudioCoverPicker editor={editor} />}
        <IconButton
          icon={clip.isPlaying ? Pause : Play}
          label={clip.isPlaying ? 'Pause preview' : 'Play preview'}
          variant="overlay"
          isFilled
          onPress={clip.togglePlayback}
          style={styles.play}
        />
      </View>
      {file.durationSec && (
        <TrimControls kind={kind} file={file} positionSec={clip.positionSec} onEdit={editFile} />
      )}
      {!file.durationSec && clip.status !== 'readyToPlay' && <Skeleton height={56} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  preview: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radii.media,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  play: { position: 'absolute', left: spacing.md, bottom: spacing.md },
});
