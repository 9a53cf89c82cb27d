export function createFakeStore() {
  return {};
}
