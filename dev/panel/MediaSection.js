export function MediaSection() {
  return null;
}
