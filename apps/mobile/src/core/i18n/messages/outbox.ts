export const outboxMessages = {};
