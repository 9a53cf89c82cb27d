import { useConnectionStore } from '../connectionStore';
import { startRetryingListener } from '../retryingListener';

jest.mock('react-native', () => ({}));
jest.useFakeTimers();

describe('a listener that fails', () => {
  let subscribe;
  let stopListener;

  const getObserver = () => subscribe.mock.lastCall[0];
  const getFailedCount = () => useConnectionStore.getState().failedListenerCount;

  beforeEach(() => {
    subscribe = jest.fn(() => () => {});
    stopListener = startRetryingListener(subscribe, { onData: () => {} });
    getObserver().onError(new Error('unavailable'));
  });

  afterEach(() => stopListener());

  test('doubles its delay before subscribing again', () => {
    jest.advanceTimersByTime(1000);
    getObserver().onError(new Error('unavailable'));

    jest.advanceTimersByTime(1999);
    expect(subscribe).toHaveBeenCalledTimes(2);
    jest.advanceTimersByTime(1);
    expect(subscribe).toHaveBeenCalledTimes(3);
  });

  test('raises the connection banner until it has data again', () => {
    expect(getFailedCount()).toBe(1);

    jest.advanceTimersByTime(1000);
    getObserver().onData([]);

    expect(getFailedCount()).toBe(0);
  });
});
