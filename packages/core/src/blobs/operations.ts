export const blobsOperations = {};
