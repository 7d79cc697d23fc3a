import {useMutation} from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_PHOTO_EDGE_PIXELS, requireAllowedFile} from '../../../domain/media/mediaFile';
import {requirePermission} from '../../features/media/requirePermission';
import type {ImageSource, PickedDocument, PickedImage} from '../../shared/ports/pickers';
import {useServices} from '../../shared/ports/services';
import {IconDisc} from '../../shared/ui/Icon';
import {Column} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {MediaErrorNotice} from './MediaErrorNotice';

const SOURCE_ICONS = {pdf: FileText, camera: Camera, library: Images};

type Source = keyof typeof SOURCE_ICONS;

type ImageSourceSheetProps = {
  title: string;
  maxEdgePixels?: number;
  /** The caller closes the sheet. It stays open if the user cancels the picker. */
  onPick: (image: PickedImage) => void;
  /** If set, the sheet also offers a PDF. */
  onPickPdf?: (document: PickedDocument) => void;
  onClose: () => void;
  children?: ReactNode;
};

/** Offers the camera and the library. iOS cannot open a picker while a modal is closing. */
export const ImageSourceSheet = ({
  title,
  maxEdgePixels = MAX_PHOTO_EDGE_PIXELS,
  onPick,
  onPickPdf,
  onClose,
  children,
}: ImageSourceSheetProps) => {
  const {t} = useTranslation('media');
  const {documentPicker, imagePicker, permissions} = useServices();
  const sources: Source[] = onPickPdf ? ['pdf', 'camera', 'library'] : ['camera', 'library'];

  const pickImage = async (source: ImageSource): Promise<void> => {
    if (source === 'camera') {
      await requirePermission(permissions, 'camera');
    }
    const image = await imagePicker.pickImage(source, maxEdgePixels);
    if (image) {
      requireAllowedFile('photo', image);
      onPick(image);
    }
  };

  const pickPdf = async (): Promise<void> => {
    const document = await documentPicker.pickPdf();
    if (document) {
      onPickPdf?.(document);
    }
  };

  const picking = useMutation({
    mutationFn: (source: Source) => (source === 'pdf' ? pickPdf() : pickImage(source)),
  });

  return (
    <Sheet title={title} onClose={onClose}>
      {picking.error && <MediaErrorNotice error={picking.error} />}
      <Column gap="none">
        {sources.map(source => (
          <ListRow
            key={source}
            title={t(`sources.${source}`)}
            titleVariant="name"
            leading={<IconDisc icon={SOURCE_ICONS[source]} tone="blue" size={48} />}
            disabled={picking.isPending}
            onPress={() => picking.mutate(source)}
          />
        ))}
      </Column>
      {children}
    </Sheet>
  );
};
