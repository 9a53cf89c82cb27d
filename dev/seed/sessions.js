export async function seedSessions() {}
