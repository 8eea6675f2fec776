export const notesErrorMessages = {};
