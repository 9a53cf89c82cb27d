export const STORE_SECRET_NAMES = [];

export function createStoreVerifier() {
  return {};
}
