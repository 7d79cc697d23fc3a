import {getDraftContent} from './draft';

test('a lone surrogate, which Firestore cannot store, is replaced', () => {
  const {text} = getDraftContent({text: '🌻 Thanks \uD83C', attachment: null});
  expect(text).toBe('🌻 Thanks \uFFFD');
});
