/** Drops separators, and the trunk prefix of a number written as `+33 (0)6…`. */
export const buildPhoneUrl = (phone: string): string => {
  const number = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
};
