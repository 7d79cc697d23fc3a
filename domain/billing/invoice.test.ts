import {getInvoiceDisplayStatus} from './invoice';

test.each([
  ['issued', '2027-01-25', 'issued'],
  ['issued', '2027-01-26', 'overdue'],
  ['draft', '2027-01-26', 'draft'],
  ['paid', '2027-01-26', 'paid'],
  ['void', '2027-01-26', 'void'],
])('status %s, due on 25 January, shows on %s as %s', (status, today, expected) => {
  expect(getInvoiceDisplayStatus({status, dueDate: '2027-01-25'}, today)).toBe(expected);
});
