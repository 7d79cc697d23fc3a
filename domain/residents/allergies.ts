/** Splits typed allergies at commas, semicolons and line breaks, Latin or Arabic. */
export const splitAllergies = (text: string): string[] =>
  text
    .split(/[,;،؛\n]/)
    .map(name => name.trim())
    .filter(Boolean);
