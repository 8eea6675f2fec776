export const blobsErrorMessages = {
  'chunk-missing': 'Part of this file is missing from storage. Tell your administrator.',
  'file-too-large': 'Files can be up to 2 GB.',
  'file-unreadable': 'This file could not be read from your device. Choose it again.',
  'upload-pending': 'Waiting for an upload to finish.',
};
