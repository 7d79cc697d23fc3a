import {
  type DocumentPickerOptions,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import {Refusal} from '../../../domain/calls/refusal';
import {requireImportableSize} from '../../../domain/import/calls';
import {parsePdfFile, requireAllowedSize} from '../../../domain/media/mediaFile';
import type {DocumentPicker, PickedSpreadsheet} from '../ports/pickers';
import {deleteFile, readFileBytes} from './localFiles';

// Windows labels a CSV attachment as .xls, and Excel saves tab-separated text as .txt.
const SPREADSHEET_TYPES = [types.xlsx, types.csv, types.xls, types.plainText].flat();

/** A picked `uri` can belong to another app or a cloud drive, so it is read from a local copy. */
const readPickedFile = async (uri: string): Promise<Uint8Array> => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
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

/** `requireSize` refuses an oversized file before it is read. */
const pickFile = async (
  type: DocumentPickerOptions['type'],
  requireSize: (byteCount: number) => void,
): Promise<PickedSpreadsheet | null> => {
  try {
    const [{uri, name, size}] = await pick({type});
    requireSize(size ?? 0);
    const bytes = await readPickedFile(uri);
    // A cloud drive may report no size.
    requireSize(bytes.length);
    return {name: name ?? '', bytes};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

export const documentPicker: DocumentPicker = {
  pickPdf: async () => {
    const file = await pickFile(types.pdf, requireAllowedSize);
    return file && {...parsePdfFile(file.bytes), name: file.name};
  },
  pickSpreadsheet: () => pickFile(SPREADSHEET_TYPES, requireImportableSize),
};
