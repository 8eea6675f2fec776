import { expect, it } from 'vitest';
import { getCallUrl } from './ContactDetailScreen.model';

it.each([
  ['+1 (212) 555-0102', 'tel:+12125550102'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['020 7946 0732 ext. 14', 'tel:02079460732,14'],
  ['555 0100,,42#', 'tel:5550100,,42%23'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(getCallUrl(phone)).toBe(expectedUrl);
});
