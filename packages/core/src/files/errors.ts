export const filesErrorMessages = {
  'folder-cycle': 'A folder cannot be moved into itself.',
  'file-changed': 'This item changed on another device. Trying again.',
  'too-many-shares': 'An item can be shared with up to 100 people.',
};
