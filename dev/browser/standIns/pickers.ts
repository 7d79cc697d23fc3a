import {Refusal} from '../../../domain/calls/refusal';
import {requireImportableSize} from '../../../domain/import/calls';
import {parsePdfFile, requireAllowedSize} from '../../../domain/media/mediaFile';
import type {DocumentPicker, ImagePicker} from '../../../src/shared/ports/pickers';
import {createTemporaryUrl} from './temporaryFiles';

const JPEG_QUALITY = 0.8;

const chooseFile = (attributes: {accept: string; capture?: string}): Promise<File | null> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true});
    const handleClose = (): void => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    Object.assign(input, attributes, {onchange: handleClose, oncancel: handleClose});
    document.body.append(input);
    input.click();
  });

const readBytes = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

/** Redrawing applies the EXIF orientation and drops all metadata. */
const drawDownscaled = async (file: File, maxEdgePixels: number): Promise<OffscreenCanvas> => {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Refusal('invalid-argument', 'mediaNotPhoto');
  });
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const scaleEdge = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  const canvas = new OffscreenCanvas(scaleEdge(bitmap.width), scaleEdge(bitmap.height));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
};

export const imagePicker: ImagePicker = {
  pickImage: async (source, maxEdgePixels) => {
    const file = await chooseFile({
      accept: 'image/*',
      ...(source === 'camera' && {capture: 'environment'}),
    });
    if (!file) {
      return null;
    }
    const canvas = await drawDownscaled(file, maxEdgePixels);
    const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
    return {
      bytes: await readBytes(jpeg),
      mime: 'image/jpeg',
      uri: createTemporaryUrl(jpeg),
      width: canvas.width,
      height: canvas.height,
    };
  },
};

export const documentPicker: DocumentPicker = {
  pickPdf: async () => {
    const file = await chooseFile({accept: 'application/pdf'});
    if (!file) {
      return null;
    }
    requireAllowedSize(file.size);
    return {...parsePdfFile(await readBytes(file)), name: file.name};
  },
  pickSpreadsheet: async () => {
    const file = await chooseFile({accept: '.xlsx,.csv,.tsv,.txt'});
    if (!file) {
      return null;
    }
    requireImportableSize(file.size);
    return {name: file.name, bytes: await readBytes(file)};
  },
};
