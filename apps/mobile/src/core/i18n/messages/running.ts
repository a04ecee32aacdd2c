export const runningMessages = {};
