export function useBillingEffects() {}
