import {residentProfileSchema} from './calls';
import {buildPhoneUrl} from './phone';

const parseContacts = phone =>
  residentProfileSchema.shape.contacts.safeParse([{name: 'Karim', relationship: '', phone}]);

test.each([
  ['06.39.98.00.01', 'tel:0639980001'],
  ['+33 (0)6 39 98 00 01', 'tel:+33639980001'],
  ['(514) 555-0142', 'tel:5145550142'],
  ['\u202A+1 514 555 0142\u202C', 'tel:+15145550142'],
  ['٠٦٣٩٩٨٠٠٠١', 'tel:0639980001'],
])('phone %j dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(parseContacts(phone).data[0].phone)).toBe(expectedUrl);
});

test.each(['ask reception', '0639980001 / 0639980002'])('phone %j is refused', phone => {
  expect(parseContacts(phone).error.issues).toMatchObject([{message: 'invalidPhone'}]);
});
