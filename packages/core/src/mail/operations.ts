export const mailOperations = {};
