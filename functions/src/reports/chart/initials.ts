import {countBy, sortBy, uniqBy} from 'es-toolkit';

const TITLE = /^(dr|pr|prof|mr|mrs|ms|mme|د)\.?$/i;
const ARABIC_LETTER = /\p{Script=Arabic}/u;

export type Signer = {memberId: string; memberName: string};

const getInitials = (name: string): string => {
  const [first = '?', ...others] = name
    .split(/\s+/)
    .filter(word => !TITLE.test(word))
    .flatMap(word => word.replace(/^ال(?=..)/, '').match(/\p{Letter}/u) ?? []);
  // Without a separator, two Arabic initials would join into a word.
  const separator = ARABIC_LETTER.test(first) ? '.' : '';
  return [first, ...others.slice(-1)].join(separator).toUpperCase();
};

/** Numbers initials that are shared, or that are one letter and could be read as a reason code. */
export const assignInitials = (signers: Signer[]): (Signer & {initials: string})[] => {
  const members = sortBy(
    uniqBy(signers, signer => signer.memberId),
    ['memberName', 'memberId'],
  ).map(({memberId, memberName}) => ({memberId, memberName, initials: getInitials(memberName)}));
  const counts = countBy(members, member => member.initials);

  return members.map(member => {
    const index = members.filter(({initials}) => initials === member.initials).indexOf(member);
    return counts[member.initials] === 1 && member.initials.length > 1
      ? member
      : {...member, initials: `${member.initials}${index + 1}`};
  });
};
