import { DAY_MS, HOUR_MS } from '../../functions/common/time';
import { Section } from '../../src/components/Section';
import { queryClient } from '../../src/stores/queryClient';
import { formatDateTime } from '../../src/utils/format';
import { ActionChips } from './ActionChips';

export function ClockSection({ adapters: { clock, dev }, onClose }) {
  async function refreshAfter(change) {
    await change;
    await dev.syncClock();
    await queryClient.invalidateQueries();
  }

  const actions = {
    '+1 hour': () => refreshAfter(dev.fixtures.advanceClock(HOUR_MS)),
    '+1 day': () => refreshAfter(dev.fixtures.advanceClock(DAY_MS)),
    '+31 days': () => refreshAfter(dev.fixtures.advanceClock(31 * DAY_MS)),
    'Reset clock': () => refreshAfter(dev.fixtures.resetClock()),
    'Run scheduled jobs': () => refreshAfter(dev.fixtures.runAllSchedules()),
  };
  return (
    <Section title={`Clock · ${formatDateTime(clock.now())}`}>
      <ActionChips actions={actions} onClose={onClose} />
    </Section>
  );
}
