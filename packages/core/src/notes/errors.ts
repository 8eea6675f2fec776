export const notesErrorMessages = {
  'note-too-large': 'A note can hold up to 500 KB. Move part of the text to another note.',
};
