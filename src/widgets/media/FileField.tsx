import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';

import type {FileUpload, PickedFile} from '../../features/media/useFileUpload';
import {Button} from '../../shared/ui/Button';
import {FieldFrame, type FieldProps} from '../../shared/ui/fields/FieldFrame';
import {ImageSourceSheet} from './ImageSourceSheet';
import {PickedFileCard} from './PickedFileCard';

type FileFieldProps = Omit<FieldProps<string>, 'value'> & {
  upload: FileUpload;
  chooseLabel: string;
  acceptsPdf?: boolean;
  maxEdgePixels?: number;
  onPick?: (file: PickedFile) => void;
};

/** Picks the file of `upload` and reports its id. The sheet opens at once, to save a tap. */
export const FileField = ({
  label,
  hint,
  error,
  onChange,
  upload,
  chooseLabel,
  acceptsPdf,
  maxEdgePixels,
  onPick,
}: FileFieldProps) => {
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const openSheet = () => setIsSheetOpen(true);

  const handlePick = (file: PickedFile) => {
    onChange(upload.selectFile(file));
    onPick?.(file);
    setIsSheetOpen(false);
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {upload.file ? (
        <PickedFileCard file={upload.file} progress={upload.progress} onReplace={openSheet} />
      ) : (
        <Button label={chooseLabel} icon={Plus} variant="secondary" onPress={openSheet} />
      )}
      {isSheetOpen && (
        <ImageSourceSheet
          title={chooseLabel}
          maxEdgePixels={maxEdgePixels}
          onPick={handlePick}
          onPickPdf={acceptsPdf ? handlePick : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
