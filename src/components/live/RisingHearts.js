import { StyleSheet, View } from 'react-native';
import { RisingHeart } from './RisingHeart';

const MAX_TAP_HEART_COUNT = 20;
const MAX_BATCH_COUNT = 4;
const HEART_SPACING_MS = 100;

/** Draws one heart per own tap and per love of the newest `batches`. A heart animates when it mounts. */
export function RisingHearts({ tapCount, batches }) {
  const tapHearts = Array.from({ length: Math.min(tapCount, MAX_TAP_HEART_COUNT) }, (_, index) => ({
    key: `tap:${tapCount - index}`,
  })).reverse();
  const batchHearts = batches.slice(0, MAX_BATCH_COUNT).flatMap(({ id, count }) =>
    Array.from({ length: count }, (_, index) => ({
      key: `${id}:${index}`,
      delayMs: index * HEART_SPACING_MS,
    })),
  );
  return (
    <View aria-hidden style={styles.origin}>
      {[...batchHearts, ...tapHearts].map(({ key, delayMs }) => (
        <RisingHeart key={key} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
