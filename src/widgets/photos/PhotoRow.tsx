import {chunk, range, upperFirst} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';

import type {Photo} from '../../../domain/photos/photo';
import {getLocalDate} from '../../../domain/time/zone';
import {useFormat} from '../../features/localisation/useFormat';
import {useFacility} from '../../features/session/useSession';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Row} from '../../shared/ui/Layout';
import {Tappable} from '../../shared/ui/Tappable';
import {StoredImage} from '../media/StoredImage';
import {usePhotoLabel} from './usePhotoLabel';

export const useColumnCount = (): number => (useIsTablet() ? 4 : 3);

export const splitIntoRows = (
  photos: Photo[],
  columnCount: number,
): {id: string; photos: Photo[]}[] =>
  chunk(photos, columnCount).map((rowPhotos, index) => ({id: String(index), photos: rowPhotos}));

type PhotoRowProps = {
  photos: Photo[];
  columnCount: number;
  hasDates?: boolean;
  onOpen: (photoId: string) => void;
};

/** One row of square thumbnails. */
export const PhotoRow = ({photos, columnCount, hasDates, onOpen}: PhotoRowProps) => {
  const {formatDay} = useFormat();
  const {timezone} = useFacility();
  const getPhotoLabel = usePhotoLabel();
  return (
    <Row gap="small" style={styles.row}>
      {photos.map(photo => (
        <Tappable
          key={photo.id}
          aria-label={getPhotoLabel(photo)}
          style={styles.cell}
          onPress={() => onOpen(photo.id)}
        >
          <StoredImage fileKey={photo.fileKey} style={styles.thumbnail} />
          {hasDates && (
            <AppText color="muted" isCentered style={styles.date}>
              {upperFirst(formatDay(getLocalDate(photo.createdAt, timezone)))}
            </AppText>
          )}
        </Tappable>
      ))}
      {range(photos.length, columnCount).map(index => (
        <View key={index} style={styles.cell} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  cell: {flex: 1},
  date: {paddingVertical: spacing.tiny},
  thumbnail: {aspectRatio: 1, borderRadius: radii.tile},
});
