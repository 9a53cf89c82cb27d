export function CommentPreview() {
  return null;
}
