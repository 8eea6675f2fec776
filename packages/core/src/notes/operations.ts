export const notesOperations = {};
