import {ROLES} from '../access/rights';
import {canMessageRole, canParticipate, resolveConversationTerms} from './membership';

const STAFF = ['admin', 'doctor', 'nurse', 'care', 'general'];

const buildMember = (role, overrides = {}) => ({
  id: role,
  role,
  status: 'active',
  residentIds: role === 'family' ? ['fatima'] : [],
  ...overrides,
});

const nurse = buildMember('nurse');
const family = buildMember('family');

test.each([
  ['admin', ROLES],
  ['doctor', ROLES],
  ['nurse', ROLES],
  ['care', ROLES],
  ['general', STAFF],
  ['family', ['admin', 'doctor', 'nurse', 'care']],
])('%s may write to exactly the expected roles', (role, expectedRoles) => {
  expect(ROLES.filter(otherRole => canMessageRole(role, otherRole))).toEqual(expectedRoles);
});

describe('resolveConversationTerms', () => {
  test('accepts two relatives of the same resident', () => {
    const sister = buildMember('family', {id: 'sister'});
    expect(resolveConversationTerms(nurse, [family, sister], 'fatima')).toEqual({
      residentId: 'fatima',
      familyIds: ['family', 'sister'],
    });
  });

  test('requires a resident when family take part', () => {
    expect(() => resolveConversationTerms(nurse, [family], null)).toThrow(
      'conversationNeedsResident',
    );
  });

  test.each([
    ['general staff beside family', [family, buildMember('general')]],
    ['two families', [family, buildMember('family', {id: 'other', residentIds: ['marcel']})]],
    ['a deactivated member', [buildMember('care', {status: 'deactivated'})]],
    ['an invited member', [buildMember('care', {status: 'invited'})]],
  ])('refuses %s', (_name, others) => {
    expect(() => resolveConversationTerms(nurse, others, 'fatima')).toThrow('recipientNotAllowed');
  });
});

test("a nurse who becomes the resident's family loses the staff's thread about them", () => {
  const formerNurse = buildMember('family', {id: 'nurse'});
  expect(canParticipate(formerNurse, {residentId: 'fatima', familyIds: []})).toBe(false);
});
