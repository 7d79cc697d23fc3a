import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import {type ComponentType, createContext} from 'react';

import type {SignInLinkSettings} from '../../../domain/members/signInLink';
import {useRequiredContext} from '../hooks/useRequiredContext';
import type {AttachmentFiles} from './attachmentFiles';
import type {AudioPlayer, AudioRecorder} from './audio';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {DateTimePickerProps} from './dateTimePicker';
import type {DeviceStorage} from './deviceStorage';
import type {FileSharer, Printer} from './fileExport';
import type {LayoutDirection} from './layoutDirection';
import type {Locale} from './locale';
import type {MediaStore} from './mediaStore';
import type {Notifications} from './notifications';
import type {PdfViewProps} from './pdfView';
import type {Permissions} from './permissions';
import type {PhotoLibrary} from './photoLibrary';
import type {DocumentPicker, ImagePicker} from './pickers';
import type {PushMessaging} from './pushMessaging';
import type {TemporaryFiles} from './temporaryFiles';

export type Backend = {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  signInLinkSettings: SignInLinkSettings;
};

/** Everything that touches the device or the network. An entry point hands it to `<App>`. */
export type Services = {
  backend: Backend;
  clock: Clock;
  connectivity: Connectivity;
  storage: DeviceStorage;
  locale: Locale;
  layoutDirection: LayoutDirection;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  printer: Printer;
  fileSharer: FileSharer;
  temporaryFiles: TemporaryFiles;
  /** Null in a release whose operator has supplied none. */
  mediaStore: MediaStore | null;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  photoLibrary: PhotoLibrary;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  attachmentFiles: AttachmentFiles;
  permissions: Permissions;
  notifications: Notifications;
  pushMessaging: PushMessaging;
};

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => useRequiredContext(ServicesContext, 'ServicesContext');
