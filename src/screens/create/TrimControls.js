import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../../functions/common/postKinds';
import { AppText } from '../../components/AppText';
import { Stepper } from '../../components/publishing/Stepper';
import { Timeline } from '../../components/publishing/Timeline';
import { TextTabs } from '../../components/TextTabs';
import { useVideoFrames } from '../../hooks/publishing/useStagedFile';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/format';
import { getCoverTime, getRange, moveTrimEnd, moveTrimStart } from '../../utils/publishing/trim';

const FRAME_COUNT = 8;
const MODE_OPTIONS = [
  { value: 'trim', label: 'Trim' },
  { value: 'cover', label: 'Cover' },
];

/** `onEdit(edits, { previewTimeSec, isFinal })` reports changed fields of `file`. */
export function TrimControls({ kind, file, positionSec, onEdit }) {
  const [mode, setMode] = useState('trim');
  const { durationSec } = file;
  const range = getRange(file);
  const frameTimes = Array.from(
    { length: FRAME_COUNT },
    (_, index) => ((index + 0.5) * durationSec) / FRAME_COUNT,
  );
  const frames = useVideoFrames(file, frameTimes);

  const createTrimHandle = (label, edge, moveEdge) => ({
    label,
    edge,
    timeSec: range[`${edge}Sec`],
    onChange(timeSec, isFinal) {
      const trim = moveEdge(kind, file, timeSec);
      onEdit({ trim }, { previewTimeSec: getRange({ trim, durationSec })[`${edge}Sec`], isFinal });
    },
  });
  const coverHandle = {
    label: 'Cover frame',
    edge: 'center',
    timeSec: getCoverTime(file),
    onChange(timeSec, isFinal) {
      const coverTimeSec = getCoverTime({ ...file, coverTimeSec: timeSec });
      onEdit({ coverTimeSec }, { previewTimeSec: coverTimeSec, isFinal });
    },
  };
  const handles =
    mode === 'cover'
      ? [coverHandle]
      : [
          createTrimHandle('Start', 'start', moveTrimStart),
          createTrimHandle('End', 'end', moveTrimEnd),
        ];

  function selectMode(nextMode) {
    setMode(nextMode);
    if (nextMode === 'cover') coverHandle.onChange(coverHandle.timeSec, true);
  }

  const selectedLength = formatDuration(Math.round(range.endSec - range.startSec));
  return (
    <>
      {file.mediaType === 'video' && (
        <TextTabs options={MODE_OPTIONS} value={mode} onChange={selectMode} />
      )}
      <Timeline
        durationSec={durationSec}
        range={range}
        positionSec={positionSec}
        frames={frames}
        handles={handles}
      />
      <AppText variant="badge" weight="semibold" color="textMuted" align="center">
        {selectedLength} selected · up to {formatDuration(POST_KINDS[kind].maxDurationSec)}
      </AppText>
      <View style={styles.steppers}>
        {handles.map(({ label, timeSec, onChange }) => (
          <Stepper
            key={label}
            label={label}
            value={formatDuration(Math.round(timeSec))}
            onStep={(step) => onChange(timeSec + step, true)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ steppers: { flexDirection: 'row', gap: spacing.sm } });
