import { PERMISSION_PROBLEMS } from '../../components/live/captureProblem';
import { RoomPrompt } from '../../components/live/RoomPrompt';
import { useAcceptInvitation, useBecomeListener } from '../../hooks/live/useRoomActions';
import { confirmAction } from '../../hooks/overlays';

export function SpeakerInvitation({ sessionId }) {
  const acceptance = useAcceptInvitation(sessionId);
  const refusal = useBecomeListener(sessionId);
  const actions = [
    {
      label: 'Not now',
      variant: 'secondary',
      isLoading: refusal.isPending,
      onPress: () => refusal.mutate(),
    },
    {
      label: 'Join as speaker',
      isLoading: acceptance.isPending,
      onPress: () => acceptance.mutate(undefined, { onSuccess: explainDeniedMicrophone }),
    },
  ];
  return <RoomPrompt title="The host invited you to speak" actions={actions} />;
}

async function explainDeniedMicrophone({ isMicrophoneDenied }) {
  if (!isMicrophoneDenied) return;
  const { title, message, actionLabel, onAction } = PERMISSION_PROBLEMS.microphone;
  if (await confirmAction({ title, message, confirmLabel: actionLabel })) onAction();
}
