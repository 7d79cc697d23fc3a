import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getTextDirection} from '../../../domain/text/textDirection';
import {useDirection} from '../../shared/hooks/useLanguage';
import type {PickedImage} from '../../shared/ports/pickers';
import {spacing} from '../../shared/theme/metrics';
import {typography} from '../../shared/theme/typography';
import {IconButton} from '../../shared/ui/Button';
import {InputBox} from '../../shared/ui/fields/InputBox';
import {ImageSourceSheet} from '../media/ImageSourceSheet';

type DraftInputProps = {
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  /** Without it, the photo button is hidden. */
  onPickPhoto?: (image: PickedImage) => void;
};

export const DraftInput = ({text, isInvalid, onChangeText, onPickPhoto}: DraftInputProps) => {
  const {t} = useTranslation('messages');
  const layoutDirection = useDirection();
  const [isPicking, setIsPicking] = useState(false);

  const handlePick = (image: PickedImage) => {
    setIsPicking(false);
    onPickPhoto?.(image);
  };

  return (
    <View style={styles.field}>
      <InputBox
        multiline
        aria-label={t('message')}
        placeholder={t('message')}
        isInvalid={isInvalid}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, styles[getTextDirection(text) ?? layoutDirection]]}
        trailing={
          onPickPhoto && (
            <IconButton
              label={t('addPhoto')}
              icon={ImagePlus}
              color="blue"
              style={styles.photoButton}
              onPress={() => setIsPicking(true)}
            />
          )
        }
      />
      {isPicking && (
        <ImageSourceSheet
          title={t('addPhoto')}
          onPick={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {flex: 1},
  input: {minHeight: 54, maxHeight: 160, paddingVertical: 13, fontSize: typography.large.fontSize},
  ltr: {textAlign: 'left', writingDirection: 'ltr'},
  rtl: {textAlign: 'right', writingDirection: 'rtl'},
  photoButton: {marginEnd: -spacing.gutter},
});
