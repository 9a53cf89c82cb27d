export const billingMessages = {};
