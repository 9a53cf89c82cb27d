export function StoryBar() {
  return null;
}
