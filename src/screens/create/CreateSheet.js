import FileText from 'lucide-react-native/icons/file-text';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { CreateTile } from '../../components/publishing/CreateTile';
import { KIND_PRESENTATION } from '../../components/publishing/kindPresentation';
import { SheetLayout } from '../../components/SheetLayout';
import { useCreateDraft } from '../../hooks/publishing/useDraft';
import { useUnsentPostCount } from '../../hooks/publishing/useUnsentPostCount';
import { useIsOnline } from '../../hooks/useConnection';
import { spacing } from '../../theme';

const KIND_ROWS = [
  ['image', 'short_video', 'long_video'],
  ['story', 'audio'],
];
const LIVE_TILES = [
  { type: 'video', icon: Radio, name: 'Go Live', limit: 'Video with chat' },
  { type: 'audio', icon: MicVocal, name: 'Audio Room', limit: 'Talk with listeners' },
];

export function CreateSheet({ navigation }) {
  const isOnline = useIsOnline();
  const draftCount = useUnsentPostCount();
  const createDraft = useCreateDraft();

  function startDraft(kind) {
    createDraft.mutate(kind, {
      onSuccess: (draftId) => navigation.replace('Compose', { draftId }),
    });
  }

  const draftsChip = (
    <Chip
      icon={FileText}
      label={draftCount > 0 ? `Drafts (${draftCount})` : 'Drafts'}
      onPress={() => navigation.popTo('Drafts')}
    />
  );
  return (
    <SheetLayout title="Create" headerRight={draftsChip}>
      <View style={styles.grid}>
        {KIND_ROWS.map((kinds) => (
          <View key={kinds[0]} style={styles.row}>
            {kinds.map((kind) => (
              <CreateTile
                key={kind}
                {...KIND_PRESENTATION[kind]}
                onPress={() => startDraft(kind)}
              />
            ))}
          </View>
        ))}
        <View style={styles.row}>
          {LIVE_TILES.map(({ type, limit, ...tile }) => (
            <CreateTile
              key={type}
              {...tile}
              tone="live"
              limit={isOnline ? limit : 'Needs a connection'}
              isDisabled={!isOnline}
              onPress={() => navigation.replace('GoLive', { type })}
            />
          ))}
        </View>
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
});
