export const mailErrorMessages = {};
