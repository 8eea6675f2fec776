export const contactsErrorMessages = {};
