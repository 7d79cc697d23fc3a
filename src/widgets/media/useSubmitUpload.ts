import type {FileUpload} from '../../features/media/useFileUpload';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {useToast} from '../../shared/ui/overlay/Toast';

/** Sends a form's file and closes the form. */
export const useSubmitUpload = (
  upload: FileUpload,
  successMessage: string,
): FileUpload['sendFile'] => {
  const closeScreen = useCloseScreen();
  const {showSuccess} = useToast();

  return async saveDocument => {
    await upload.sendFile(saveDocument);
    showSuccess(successMessage);
    closeScreen();
  };
};
