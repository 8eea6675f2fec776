export const filesOperations = {};
