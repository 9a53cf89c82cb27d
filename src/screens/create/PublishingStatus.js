export function PublishingStatus() {
  return null;
}
