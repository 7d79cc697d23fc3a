/** Stored as the reason of a strike, and translated on display. Any other reason is free text. */
export const STRIKE_REASONS = ['typo', 'wrongResident', 'faultyDevice'] as const;

export const parseStrikeReason = (reason: string | null): (typeof STRIKE_REASONS)[number] | null =>
  STRIKE_REASONS.find(code => code === reason) ?? null;
