export const ordersMessages = {};
