export const adminOperations = {};
