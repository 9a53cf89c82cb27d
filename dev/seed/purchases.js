export async function seedPurchases() {}
