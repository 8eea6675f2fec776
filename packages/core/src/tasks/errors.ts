export const tasksErrorMessages = {};
