import fc from 'fast-check';
import { addToLoveWindow, MAX_LOVES_PER_SECOND } from '../liveSessions.js';

test('no one-second interval holds more than 10 accepted loves', () => {
  const batchArbitrary = fc.record({
    delayMs: fc.nat(700),
    count: fc.integer({ min: 1, max: 10 }),
  });
  const property = fc.property(fc.array(batchArbitrary, { maxLength: 40 }), (batches) => {
    const accepted = [];
    let entries = [];
    let now = 0;
    for (const { delayMs, count } of batches) {
      now += delayMs;
      const nextEntries = addToLoveWindow(entries, count, now);
      if (nextEntries) accepted.push({ now, count });
      entries = nextEntries ?? entries;
    }
    for (const { now: start } of accepted) {
      const inInterval = accepted.filter((batch) => batch.now >= start && batch.now < start + 1000);
      const total = inInterval.reduce((sum, batch) => sum + batch.count, 0);
      expect(total).toBeLessThanOrEqual(MAX_LOVES_PER_SECOND);
    }
  });

  fc.assert(property, { seed: 1 });
});

test('a full window accepts loves again after one second', () => {
  const entries = addToLoveWindow([], 10, 0);

  expect(addToLoveWindow(entries, 10, 1000)).toEqual([{ sentAt: 1000, count: 10 }]);
});
