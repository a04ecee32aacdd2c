export const alarmsMessages = {};
