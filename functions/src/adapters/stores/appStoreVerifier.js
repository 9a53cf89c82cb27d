// Payloads are decoded without a signature check: those that are applied come from Apple over TLS,
// and a notification only names the transaction to look up.
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { SECOND_MS } from '../../../common/time.js';
import { requestStoreApi } from './storeRequest.js';

const TOKEN_TTL_SECONDS = 300;
const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_ID_NOT_FOUND = 4040010;
const SUBSCRIPTION_TYPE = 'Auto-Renewable Subscription';
const STATUS = { active: 1, billingRetry: 3, gracePeriod: 4 };
const AUTO_RENEW_OFF = 0;
const FULL_REVOCATION_PERCENTAGE = 100_000;

export function createAppStoreVerifier(options) {
  const { bundleId, issuerId, keyId, privateKey, productionUrl, sandboxUrl, clock } = options;

  async function createToken() {
    const issuedAt = Math.floor(clock.now() / SECOND_MS);
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + TOKEN_TTL_SECONDS)
      .sign(await importPKCS8(privateKey, 'ES256'));
  }

  async function requestApi(url, isMissing) {
    const headers = { authorization: `Bearer ${await createToken()}` };
    return requestStoreApi({ name: 'App Store Server API', url, headers, isMissing });
  }

  async function getTransaction(baseUrl, transactionId) {
    const url = `${baseUrl}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`;
    const response = await requestApi(url, isUnknownTransaction);
    return response && { baseUrl, transaction: decodeJwt(response.signedTransactionInfo) };
  }

  /** An id does not identify its environment, so production is asked first and the sandbox second. */
  async function findTransaction(transactionId) {
    let productionMatch;
    try {
      productionMatch = await getTransaction(productionUrl, transactionId);
    } catch (error) {
      // Production answers 401 until the app's first release, which includes its App Review.
      const sandboxMatch =
        error.status === 401 && (await getTransaction(sandboxUrl, transactionId));
      if (sandboxMatch) return sandboxMatch;
      throw error;
    }
    return productionMatch ?? (await getTransaction(sandboxUrl, transactionId)) ?? {};
  }

  async function getSubscription(baseUrl, { originalTransactionId }) {
    const { data } = await requestApi(
      `${baseUrl}/inApps/v1/subscriptions/${originalTransactionId}`,
    );
    const { status, signedTransactionInfo, signedRenewalInfo } = data
      .flatMap(({ lastTransactions }) => lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId);
    const latestTransaction = decodeJwt(signedTransactionInfo);
    const subscription = toSubscription(status, latestTransaction, decodeJwt(signedRenewalInfo));
    return { subscription, latestTransaction };
  }

  /** The history is sorted by modification, so its first page holds the recent renewals and refunds. */
  async function listRecentTransactions(baseUrl, { originalTransactionId, productId }) {
    const search = new URLSearchParams({ productId, sort: 'DESCENDING' });
    const { signedTransactions } = await requestApi(
      `${baseUrl}/inApps/v2/history/${originalTransactionId}?${search}`,
    );
    return signedTransactions
      .map(decodeJwt)
      .filter((transaction) => transaction.originalTransactionId === originalTransactionId);
  }

  return {
    async getPurchase({ storeTxnId }) {
      const observedAt = clock.now();
      const { baseUrl, transaction } = await findTransaction(storeTxnId);
      if (transaction?.bundleId !== bundleId) return null;

      const purchase = {
        storeTxnId: transaction.originalTransactionId,
        isPending: false,
        isSandbox: transaction.environment !== 'Production',
        observedAt,
      };
      if (transaction.type !== SUBSCRIPTION_TYPE) {
        return { ...purchase, charges: toCharges([transaction]), subscription: null };
      }
      const [{ subscription, latestTransaction }, history] = await Promise.all([
        getSubscription(baseUrl, transaction),
        listRecentTransactions(baseUrl, transaction),
      ]);
      const charges = toCharges([...history, transaction, latestTransaction]);
      return { ...purchase, charges, subscription };
    },

    // The App Store needs no acknowledgement: the app finishes the transaction.
    async acknowledge() {},

    parseNotification({ signedPayload }) {
      const { data } = decodeJwt(signedPayload);
      if (data?.bundleId !== bundleId || !data.signedTransactionInfo) return null;
      const { type, transactionId } = decodeJwt(data.signedTransactionInfo);
      const kind = type === SUBSCRIPTION_TYPE ? 'subscription' : 'love_pack';
      return { store: 'app_store', kind, storeTxnId: transactionId };
    },
  };
}

function isUnknownTransaction(_status, { errorCode }) {
  return errorCode === INVALID_TRANSACTION_ID || errorCode === TRANSACTION_ID_NOT_FOUND;
}

/** A restore can give a period a new `transactionId`, so a period is keyed by `webOrderLineItemId`. */
function toCharges(transactions) {
  const chargesById = new Map();
  for (const transaction of [...transactions].sort((a, b) => a.purchaseDate - b.purchaseDate)) {
    const id = transaction.webOrderLineItemId ?? transaction.transactionId;
    chargesById.set(id, {
      id,
      intentId: transaction.appAccountToken?.toLowerCase() ?? null,
      productId: transaction.productId,
      quantity: transaction.quantity,
      refundedFraction: Math.max(
        getRefundedFraction(transaction),
        chargesById.get(id)?.refundedFraction ?? 0,
      ),
    });
  }
  return [...chargesById.values()];
}

/** `revocationPercentage` is in thousandths of a percent, and covers the whole `quantity`. */
function getRefundedFraction({ revocationDate, revocationType, revocationPercentage }) {
  if (!revocationDate) return 0;
  if (revocationType !== 'REFUND_PRORATED') return 1;
  return (revocationPercentage ?? FULL_REVOCATION_PERCENTAGE) / FULL_REVOCATION_PERCENTAGE;
}

function toSubscription(status, { expiresDate }, { autoRenewStatus, gracePeriodExpiresDate }) {
  const ended = { state: 'expired', periodEnd: expiresDate, graceEnd: null, isRecoverable: false };
  switch (status) {
    case STATUS.active:
      return { ...ended, state: autoRenewStatus === AUTO_RENEW_OFF ? 'cancelled' : 'active' };
    case STATUS.gracePeriod:
      return { ...ended, state: 'grace', graceEnd: gracePeriodExpiresDate };
    case STATUS.billingRetry:
      return { ...ended, isRecoverable: true };
    default:
      return ended;
  }
}
