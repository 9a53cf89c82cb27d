export const OFFER_QUERY_KEY = 'subscriptionOffer';
export const SUBSCRIPTION_LIST_QUERY_KEY = 'subscriptionList';
/** Starts the keys of the wallet's history and of the month's spending. */
export const WALLET_ACTIVITY_QUERY_KEY = 'walletActivity';
