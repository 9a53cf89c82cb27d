export function usePushEffects() {}
