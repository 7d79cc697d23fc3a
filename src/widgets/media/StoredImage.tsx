import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useStoredFile} from '../../features/media/useStoredFile';
import {colors} from '../../shared/theme/colors';
import {Icon} from '../../shared/ui/Icon';

type StoredImageProps = {fileKey: string; style?: StyleProp<ViewStyle>};

/** A thumbnail that fills the size in `style`. The control around it supplies the label. */
export const StoredImage = ({fileKey, style}: StoredImageProps) => {
  const {url, hasFailed, handleError} = useStoredFile(fileKey);
  return (
    <View aria-hidden aria-busy={!url && !hasFailed} style={[styles.frame, style]}>
      <Icon icon={hasFailed ? ImageOff : ImageIcon} color="muted" size={28} />
      {url ? (
        <Image
          source={{uri: url}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={handleError}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
});
