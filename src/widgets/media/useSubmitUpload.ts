import type {FileUpload} from '../../features/media/useFileUpload';
import {useAppNavigation} from '../../features/navigation/routes';
import {useToast} from '../../shared/ui/overlay/Toast';

/** Sends a form's file and closes the form. A user who left meanwhile still learns the outcome. */
export const useSubmitUpload = (
  upload: FileUpload,
  successMessage: string,
): FileUpload['sendFile'] => {
  const navigation = useAppNavigation();
  const {showSuccess, showError} = useToast();

  return async saveDocument => {
    try {
      await upload.sendFile(saveDocument);
    } catch (error) {
      if (!navigation.isFocused()) {
        showError('uploadFailed');
      }
      throw error;
    }
    showSuccess(successMessage);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
