import type {Backend, Services} from '../ports/services';
import {clock} from './clock';
import {createConnectivity} from './connectivity';
import {DateTimePicker} from './DateTimePicker';
import {deviceStorage} from './deviceStorage';
import {fileSharer, printer} from './fileExport';
import {layoutDirection} from './layoutDirection';
import {locale} from './locale';
import {PdfView} from './PdfView';
import {temporaryFiles} from './temporaryFiles';

export const createPhoneServices = (backend: Backend): Services => ({
  backend,
  clock,
  connectivity: createConnectivity(),
  storage: deviceStorage,
  locale,
  layoutDirection,
  DateTimePicker,
  PdfView,
  printer,
  fileSharer,
  temporaryFiles,
});
