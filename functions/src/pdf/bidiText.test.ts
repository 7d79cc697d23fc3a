import {reorderLines} from './bidiText';
import {splitIntoParagraphs} from './paragraphs';

/** Lists the words of one line from left to right, as they are printed. */
const listPrintedWords = (text, documentDirection = 'rtl') => {
  const [paragraph] = splitIntoParagraphs(text, documentDirection);
  const [runs] = reorderLines(paragraph, [{start: 0, end: paragraph.text.length}]);
  return runs.flatMap(run => run.text.split(' ')).filter(Boolean);
};

const FIRST = 'أعطي';
const SECOND = 'اليوم';
const THIRD = 'صباحا';

describe.each(['rtl', 'ltr'])('in a %s document', direction => {
  test.each(['120/80', '1-2 tablets', '38.2 °C', '500 mg', '+216 71 123 456', 'TN59 1000 6035'])(
    '%s keeps its own order in an Arabic sentence',
    value => {
      expect(listPrintedWords(`${FIRST} ${value} ${SECOND}`, direction)).toEqual([
        SECOND,
        ...value.split(' '),
        FIRST,
      ]);
    },
  );

  test('an English sentence with Arabic words still runs left to right', () => {
    expect(listPrintedWords(`Ate well. Said ${FIRST} and ${SECOND}`, direction)).toEqual([
      'Ate',
      'well.',
      'Said',
      FIRST,
      'and',
      SECOND,
    ]);
  });
});

test('brackets in Arabic text are mirrored', () => {
  expect(listPrintedWords(`${FIRST} (${SECOND} ${THIRD})`)).toEqual([
    '(',
    THIRD,
    SECOND,
    ')',
    FIRST,
  ]);
});

test('a direction override cannot reverse a value', () => {
  expect(listPrintedWords(`${FIRST} \u202E15`)).toEqual(['15', FIRST]);
});
