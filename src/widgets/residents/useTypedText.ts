import {useFormat} from '../../features/localisation/useFormat';

/** Returns a function that keeps each line of a member's text in its own writing direction. */
export const useTypedText = (): ((text: string) => string) => {
  const {joinParts} = useFormat();
  return text =>
    text
      .split('\n')
      .map(line => joinParts(line))
      .join('\n');
};
