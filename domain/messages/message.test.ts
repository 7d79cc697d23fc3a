import {getExcessLength, MAX_MESSAGE_LENGTH} from './message';

test('an emoji counts as two towards the limit, as in the rules', () => {
  expect(getExcessLength(`${'a'.repeat(MAX_MESSAGE_LENGTH - 1)}🌻`)).toBe(1);
});

test('surrounding white space does not count towards the limit', () => {
  expect(getExcessLength(` ${'a'.repeat(MAX_MESSAGE_LENGTH)}\n`)).toBe(0);
});
