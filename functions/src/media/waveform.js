const BAR_COUNT = 100;
const BYTES_PER_SAMPLE = 2;

/** Returns the RMS level of 100 equal slices of mono s16le `samples`, with the loudest scaled to 1. */
export function computeWaveform(samples) {
  const sampleCount = samples.length / BYTES_PER_SAMPLE;
  const levels = Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const start = Math.floor((barIndex * sampleCount) / BAR_COUNT);
    const end = Math.floor(((barIndex + 1) * sampleCount) / BAR_COUNT);
    let sumOfSquares = 0;
    for (let index = start; index < end; index += 1) {
      sumOfSquares += samples.readInt16LE(index * BYTES_PER_SAMPLE) ** 2;
    }
    return Math.sqrt(sumOfSquares / Math.max(1, end - start));
  });
  const maxLevel = Math.max(1, ...levels);
  return levels.map((level) => Number((level / maxLevel).toFixed(2)));
}
