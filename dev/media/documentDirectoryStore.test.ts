import {fileURLToPath} from 'node:url';

import {fakeFiles} from '../../test/support/fakeFileSystem';
import {describeMediaStoreContract} from '../../test/support/mediaStoreContract';
import {documentDirectoryStore} from './documentDirectoryStore';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/support/fakeFileSystem').fakeBlobUtil,
);

describeMediaStoreContract(
  async () => ({store: documentDirectoryStore, facilityId: 'cedar', residentId: 'fatima'}),
  async url => fakeFiles.get(fileURLToPath(url)),
);
