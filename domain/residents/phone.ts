const PHONE_PATTERN = /^\(?\+?[\d\s()./-]+$/;
const MIN_DIGIT_COUNT = 2;

/** The limit of an international number. It also rules out two numbers in one field. */
const MAX_DIGIT_COUNT = 15;

export const isPhoneNumber = (text: string): boolean => {
  const digitCount = text.replace(/\D/g, '').length;
  return PHONE_PATTERN.test(text) && digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
};

/** Drops separators, and the trunk prefix of a number written as `+33 (0)6…`. */
export const buildPhoneUrl = (phone: string): string => {
  const number = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
};
