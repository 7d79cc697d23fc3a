import type {Services} from '../../src/shared/ports/services';
import type {DevEnvironment} from '../app/createDevEnvironment';
import {attachmentFiles} from './standIns/attachmentFiles';
import {audioPlayer, audioRecorder} from './standIns/audio';
import {DateTimePicker} from './standIns/DateTimePicker';
import {fileSharer, printer} from './standIns/fileExport';
import {layoutDirection} from './standIns/layoutDirection';
import {locale} from './standIns/locale';
import {PdfView} from './standIns/PdfView';
import {permissions} from './standIns/permissions';
import {photoLibrary} from './standIns/photoLibrary';
import {documentPicker, imagePicker} from './standIns/pickers';
import {temporaryFiles} from './standIns/temporaryFiles';
import {TAB_SETTINGS} from './tabSettings';

export const createBrowserServices = (environment: DevEnvironment): Services => ({
  ...environment.services,
  ...(sessionStorage.getItem(TAB_SETTINGS.isMediaStoreMissing) === 'true' && {mediaStore: null}),
  notifications: environment.notificationStandIns.notifications,
  locale,
  layoutDirection,
  DateTimePicker,
  PdfView,
  printer,
  fileSharer,
  temporaryFiles,
  imagePicker,
  documentPicker,
  photoLibrary,
  audioRecorder,
  audioPlayer,
  attachmentFiles,
  permissions,
});
