import { installAdapters } from '../../adapters/registry';
import { callFunction } from '../../services/callFunction';
import { AppError } from '../../utils/AppError';
import {
  cancelPurchaseRecovery,
  recoverPurchases,
  RECOVERY_INTERVAL_MS,
} from '../purchaseRecovery';

jest.mock('../../adapters/crashReporting', () => ({ reportError: jest.fn() }));
jest.mock('../../services/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../overlayStore', () => ({ showToast: jest.fn() }));
jest.useFakeTimers();

const TRANSACTION = { store: 'play', productId: 'loves', storeTxnId: 'token', isFinished: false };

let billing;

beforeEach(() => {
  billing = { getTransactions: async () => [TRANSACTION], finishTransaction: jest.fn() };
  installAdapters({ billing });
  callFunction.mockReset().mockResolvedValue({ status: 'granted' });
});

afterEach(cancelPurchaseRecovery);

test.each(['unreachable', 'rate-limited'])(
  'a transaction is finished without a restart after a verification that was %s',
  async (reason) => {
    callFunction.mockRejectedValueOnce(new AppError(reason, 'verifyPurchase failed'));
    await recoverPurchases();
    expect(billing.finishTransaction).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(RECOVERY_INTERVAL_MS);

    expect(billing.finishTransaction).toHaveBeenCalledWith(TRANSACTION);
  },
);

test('a refused transaction is not verified again', async () => {
  callFunction.mockRejectedValue(new AppError('purchase-other-account', 'verifyPurchase failed'));
  await recoverPurchases();

  await jest.advanceTimersByTimeAsync(RECOVERY_INTERVAL_MS);

  expect(callFunction).toHaveBeenCalledTimes(1);
});
