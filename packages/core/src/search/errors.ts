export const searchErrorMessages = {};
