export function PostFeed() {
  return null;
}
