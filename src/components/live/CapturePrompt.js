import { getCaptureProblem } from './captureProblem';
import { RoomPrompt } from './RoomPrompt';

/** Draws nothing while `capture` has no problem. */
export function CapturePrompt({ capture }) {
  const problem = getCaptureProblem(capture);
  if (!problem) return null;
  const { title, message, actionLabel, onAction } = problem;
  return (
    <RoomPrompt
      title={title}
      message={message}
      actions={[{ label: actionLabel, onPress: onAction }]}
    />
  );
}
