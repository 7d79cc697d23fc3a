import {useState} from 'react';

import {usePhotos} from '../../features/api/photosApi';
import {DataList} from '../../shared/ui/screen/DataList';
import {PhotoRow, splitIntoRows, useColumnCount} from '../photos/PhotoRow';
import {PhotoViewer} from '../photos/PhotoViewer';
import {NoPhotos} from './NoPhotos';
import {RelativeSwitch} from './RelativeSwitch';

type FamilyAlbumProps = {residentId: string};

export const FamilyAlbum = ({residentId}: FamilyAlbumProps) => {
  const source = usePhotos(residentId);
  // One column fewer than staff see, because many relatives need larger pictures.
  const columnCount = useColumnCount() - 1;
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  return (
    <>
      <DataList
        source={{...source, data: source.data && splitIntoRows(source.data, columnCount)}}
        header={<RelativeSwitch />}
        empty={<NoPhotos />}
        renderItem={({photos}) => (
          <PhotoRow photos={photos} columnCount={columnCount} hasDates onOpen={setOpenPhotoId} />
        )}
      />
      <PhotoViewer
        photos={source.data}
        photoId={openPhotoId}
        onSelect={setOpenPhotoId}
        onEndReached={source.loadMore}
      />
    </>
  );
};
