import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import {Refusal} from '../../../domain/calls/refusal';
import {parsePdfFile, requireAllowedSize} from '../../../domain/media/mediaFile';
import type {DocumentPicker} from '../ports/pickers';
import {deleteFile, readFileBytes} from './localFiles';

/** A picked `uri` can belong to another app or a cloud drive, so it is read from a local copy. */
const readPickedFile = async (uri: string): Promise<Uint8Array> => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document.pdf'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Refusal('invalid-argument', 'mediaUnreadable');
  }
  try {
    return await readFileBytes(copy.localUri);
  } finally {
    await deleteFile(copy.localUri);
  }
};

export const documentPicker: DocumentPicker = {
  pickPdf: async () => {
    try {
      const [{uri, name, size}] = await pick({type: types.pdf});
      requireAllowedSize(size ?? 0);
      return {...parsePdfFile(await readPickedFile(uri)), name: name ?? ''};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
