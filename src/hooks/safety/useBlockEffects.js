export function useBlockEffects() {}
