import type {Backend, Services} from '../ports/services';
import {attachmentFiles} from './attachmentFiles';
import {audioPlayer, audioRecorder} from './audio';
import {clock} from './clock';
import {createConnectivity} from './connectivity';
import {DateTimePicker} from './DateTimePicker';
import {deviceStorage} from './deviceStorage';
import {documentPicker} from './documentPicker';
import {fileSharer, printer} from './fileExport';
import {imagePicker} from './imagePicker';
import {layoutDirection} from './layoutDirection';
import {locale} from './locale';
import {createNotifications} from './notifications';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {photoLibrary} from './photoLibrary';
import {pushMessaging} from './pushMessaging';
import {temporaryFiles} from './temporaryFiles';

export const createPhoneServices = (backend: Backend): Omit<Services, 'mediaStore'> => ({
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
  imagePicker,
  documentPicker,
  photoLibrary,
  audioRecorder,
  audioPlayer,
  attachmentFiles,
  permissions,
  notifications: createNotifications(),
  pushMessaging,
});
