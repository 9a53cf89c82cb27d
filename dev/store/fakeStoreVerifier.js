export function createFakeStoreVerifier() {
  return {};
}
