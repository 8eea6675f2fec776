export const adminErrorMessages = {};
