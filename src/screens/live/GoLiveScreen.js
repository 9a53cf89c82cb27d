import { useIsFocused } from '@react-navigation/native';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { getCaptureProblem } from '../../components/live/captureProblem';
import { HostAvatar } from '../../components/live/HostAvatar';
import { RoomLayout } from '../../components/live/RoomLayout';
import { StreamVideo } from '../../components/live/StreamVideo';
import { useLocalStream } from '../../hooks/live/useLocalStream';
import { useOwnProfile } from '../../hooks/useAccount';
import { sizes, spacing } from '../../theme';
import { GoLiveForm } from './GoLiveForm';

/** With `scheduledSession` (`{ id, title }`) it starts that session instead of creating one. */
export function GoLiveScreen({ route }) {
  const { type, scheduledSession } = route.params;
  const profile = useOwnProfile();
  const capture = useLocalStream({ type, isEnabled: useIsFocused() });
  const hasPreview = type === 'video' && capture.stream !== null;
  const isMirrored = capture.facingMode === 'user';
  const captureProblem = getCaptureProblem(capture);

  return (
    <RoomLayout
      video={hasPreview && <StreamVideo stream={capture.stream} isMirrored={isMirrored} />}
    >
      <View style={styles.header}>
        <BackButton icon={X} label="Close" variant="overlay" />
        <AppText variant="barTitle" role="heading" align="center" style={styles.title}>
          {type === 'video' ? 'Go live' : 'Audio room'}
        </AppText>
        <View style={styles.headerRight}>
          {hasPreview && (
            <IconButton
              icon={SwitchCamera}
              label="Flip camera"
              variant="overlay"
              onPress={capture.flipCamera}
            />
          )}
        </View>
      </View>
      <ConnectionBanner />
      <GoLiveForm type={type} scheduledSession={scheduledSession} capture={capture}>
        {captureProblem && <EmptyView {...captureProblem} />}
        {type === 'audio' && capture.stream && (
          <View style={styles.audioPreview}>
            <HostAvatar user={profile} size={112} isLive={false} />
            <AppText color="textMuted" align="center">
              {'Your microphone is ready.\nNobody can hear you yet.'}
            </AppText>
          </View>
        )}
      </GoLiveForm>
    </RoomLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  headerRight: { width: sizes.touchTarget },
  audioPreview: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
