import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  PHRASE_TOPICS,
  PHRASES_BY_TOPIC,
  type PhraseTopic,
  togglePhrase,
} from '../../../domain/notes/phrases';
import {Chip} from '../../shared/ui/Chip';
import {FieldFrame} from '../../shared/ui/fields/FieldFrame';
import {Column, Row} from '../../shared/ui/Layout';
import {buildOptions} from '../../shared/ui/option';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';

type PhrasePickerProps = {
  initialTopic?: PhraseTopic;
  body: string;
  onChange: (body: string) => void;
};

export const PhrasePicker = ({initialTopic = 'meals', body, onChange}: PhrasePickerProps) => {
  const {t} = useTranslation('notes');
  const [topic, setTopic] = useState(initialTopic);
  const phrases = PHRASES_BY_TOPIC[topic].map(code => t(`phrases.${code}`));

  return (
    <FieldFrame label={t('form.phrases')}>
      <Column gap="small">
        <SegmentedControl
          label={t('form.phrases')}
          options={buildOptions(PHRASE_TOPICS, name => t(`topics.${name}`))}
          value={topic}
          onChange={setTopic}
        />
        <Row role="group" aria-label={t(`topics.${topic}`)} gap="small" isWrapping>
          {phrases.map(phrase => (
            <Chip
              key={phrase}
              role="checkbox"
              aria-checked={body.includes(phrase)}
              label={phrase}
              isSelected={body.includes(phrase)}
              onPress={() => onChange(togglePhrase(body, phrase))}
            />
          ))}
        </Row>
      </Column>
    </FieldFrame>
  );
};
