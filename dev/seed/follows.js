export async function seedFollows() {}
