export const blobsErrorMessages = {};
