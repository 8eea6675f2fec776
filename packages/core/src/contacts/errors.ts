export const contactsErrorMessages = {
  'contact-file-empty': 'This file has no contacts in it.',
  'contact-file-not-text':
    'This is not a vCard or CSV file. If it is a spreadsheet, save it as CSV and choose that file.',
  'contact-file-without-header':
    'No column headings were found. Add a first row with headings such as Name, Email and Phone, then try again.',
  'contact-file-bad-quotes':
    'A quotation mark is out of place. Open the file in a spreadsheet, save it as CSV again and choose that file.',
  'contact-file-too-large': 'A contacts file can be up to 25 MB and hold up to 25,000 contacts.',
};
