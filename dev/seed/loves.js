export async function seedLoves() {}
