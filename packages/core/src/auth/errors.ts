export const authErrorMessages = {};
