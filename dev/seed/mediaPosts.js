export async function seedMediaPosts() {
  return [];
}
