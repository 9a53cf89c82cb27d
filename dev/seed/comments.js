export async function seedComments() {}
