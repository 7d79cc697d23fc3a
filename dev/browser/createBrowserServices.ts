import type {Services} from '../../src/shared/ports/services';
import type {DevEnvironment} from '../app/createDevEnvironment';
import {DateTimePicker} from './standIns/DateTimePicker';
import {fileSharer, printer, temporaryFiles} from './standIns/fileExport';
import {layoutDirection} from './standIns/layoutDirection';
import {locale} from './standIns/locale';
import {PdfView} from './standIns/PdfView';
import {createTabStorage} from './standIns/tabStorage';

export const createBrowserServices = (environment: DevEnvironment): Services => ({
  ...environment.services,
  storage: createTabStorage(),
  locale,
  layoutDirection,
  DateTimePicker,
  PdfView,
  printer,
  fileSharer,
  temporaryFiles,
});
