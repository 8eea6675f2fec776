export const filesErrorMessages = {};
