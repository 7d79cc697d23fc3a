import {chunk, range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';

import type {Photo} from '../../../domain/photos/photo';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {radii} from '../../shared/theme/metrics';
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

type PhotoRowProps = {photos: Photo[]; columnCount: number; onOpen: (photoId: string) => void};

/** One row of square thumbnails. */
export const PhotoRow = ({photos, columnCount, onOpen}: PhotoRowProps) => {
  const getPhotoLabel = usePhotoLabel();
  return (
    <Row gap="small">
      {photos.map(photo => (
        <Tappable
          key={photo.id}
          aria-label={getPhotoLabel(photo)}
          style={styles.cell}
          onPress={() => onOpen(photo.id)}
        >
          <StoredImage fileKey={photo.fileKey} style={styles.thumbnail} />
        </Tappable>
      ))}
      {range(photos.length, columnCount).map(index => (
        <View key={index} style={styles.cell} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  cell: {flex: 1},
  thumbnail: {aspectRatio: 1, borderRadius: radii.tile},
});
