import { useConnectionStore } from '../connectionStore';
import { startQueueReplay } from '../offlineQueueReplay';
import {
  enqueueAction,
  MAX_QUEUED_ACTION_COUNT,
  removeAction,
  useOfflineQueueStore,
} from '../offlineQueueStore';

jest.mock('react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.useFakeTimers();

const setOnline = (isOnline) => useConnectionStore.setState({ isOnline });

describe('the offline queue', () => {
  let handler;
  let stopReplay;

  const enqueueComment = (id) => enqueueAction({ id, type: 'comment' });
  const listSentIds = () => handler.send.mock.calls.map(([{ id }]) => id);

  beforeEach(() => {
    const createRemover = () => jest.fn(({ id }) => removeAction(id));
    handler = { send: jest.fn(), onSuccess: createRemover(), onRefusal: createRemover() };
    useOfflineQueueStore.setState({ actions: [] });
    setOnline(true);
    stopReplay = startQueueReplay({ comment: handler });
  });

  afterEach(() => stopReplay());

  test('sends actions in order when the connection returns', async () => {
    setOnline(false);
    enqueueComment('first');
    enqueueComment('second');
    expect(listSentIds()).toEqual([]);

    setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentIds()).toEqual(['first', 'second']);
  });

  test('repeats an unanswered request after 1, 2 and 4 seconds', async () => {
    handler.send.mockRejectedValue({ reason: 'unreachable' });

    enqueueComment('first');
    await jest.advanceTimersByTimeAsync(7000);

    expect(handler.send).toHaveBeenCalledTimes(4);
  });

  test('continues after a refusal', async () => {
    handler.send.mockRejectedValueOnce({ reason: 'post-not-found' });

    enqueueComment('first');
    enqueueComment('second');
    await jest.advanceTimersByTimeAsync(0);

    expect(handler.onRefusal).toHaveBeenCalledTimes(1);
    expect(listSentIds()).toEqual(['first', 'second']);
  });

  test('ignores a response that arrives after it has stopped', async () => {
    enqueueComment('first');

    stopReplay();
    await jest.advanceTimersByTimeAsync(0);

    expect(handler.onSuccess).not.toHaveBeenCalled();
  });

  test('refuses an action past its limit', () => {
    setOnline(false);
    for (let index = 0; index < MAX_QUEUED_ACTION_COUNT; index += 1) enqueueComment(index);

    expect(() => enqueueComment('extra')).toThrow('the queue holds 200 actions');
  });
});
