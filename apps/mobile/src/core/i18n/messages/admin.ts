export const adminMessages = {};
