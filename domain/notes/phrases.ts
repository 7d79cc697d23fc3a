/** Codes of the ready phrases. A note stores their text, in its author's language. */
export const PHRASES_BY_TOPIC = {
  meals: ['ateAll', 'ateHalf', 'ateLittle', 'refusedMeal', 'helpedToEat'],
  drinks: ['drankWell', 'drankWithPrompts', 'drankLittle', 'refusedDrinks'],
  mood: ['cheerful', 'calm', 'anxious', 'low', 'agitated'],
  washing: ['washedAlone', 'washedWithHelp', 'showered', 'washedInBed', 'refusedWash'],
  sleep: ['sleptWell', 'wokeOften', 'sleptLittle', 'napped'],
} as const;

export type PhraseTopic = keyof typeof PHRASES_BY_TOPIC;

export const PHRASE_TOPICS = Object.keys(PHRASES_BY_TOPIC) as PhraseTopic[];

/** Appends `phrase` to `body`, or removes it if it is already there. */
export const togglePhrase = (body: string, phrase: string): string => {
  const parts = body.includes(phrase) ? body.split(phrase) : [body, phrase];
  return parts
    .map(part => part.trim())
    .filter(Boolean)
    .join(' ');
};
