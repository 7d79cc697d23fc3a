export type Locale = {
  /** ISO 639 codes, most preferred first. */
  listLanguages: () => string[];
  getTimezone: () => string;
  getCurrency: () => string | undefined;
};
