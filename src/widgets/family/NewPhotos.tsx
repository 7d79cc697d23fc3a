import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePhotos} from '../../features/api/photosApi';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {PhotoRow, useColumnCount} from '../photos/PhotoRow';
import {PhotoViewer} from '../photos/PhotoViewer';
import {NoPhotos} from './NoPhotos';

type NewPhotosProps = {residentId: string};

export const NewPhotos = ({residentId}: NewPhotosProps) => {
  const {t} = useTranslation('family');
  const columnCount = useColumnCount();
  const source = usePhotos(residentId, columnCount);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  return (
    <CaptionedGroup caption={t('newPhotos')}>
      <DataView source={source}>
        {photos =>
          photos.length === 0 ? (
            <NoPhotos />
          ) : (
            <Card>
              <PhotoRow photos={photos} columnCount={columnCount} onOpen={setOpenPhotoId} />
            </Card>
          )
        }
      </DataView>
      <PhotoViewer photos={source.data} photoId={openPhotoId} onSelect={setOpenPhotoId} />
    </CaptionedGroup>
  );
};
