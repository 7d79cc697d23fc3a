import type {Wording} from '../wording/createWording';

/** Names an entry's author, and the colleague who first queued it if there is one. */
export const describeAuthor = (
  {terms, interpolate, joinParts}: Wording,
  authorName: string,
  firstRecordedByName: string | null,
): string =>
  firstRecordedByName
    ? joinParts(
        authorName,
        interpolate(terms.doses.history.firstRecordedBy, {name: firstRecordedByName}),
      )
    : authorName;
