export function PostGrid() {
  return null;
}
