export const settingsErrorMessages = {};
