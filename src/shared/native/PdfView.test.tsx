import {render} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import {fakeFiles} from '../../../test/support/fakeFileSystem';
import {PdfView} from './PdfView';
import {getCachePath} from './temporaryFiles';

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../../test/support/fakeFileSystem').fakeBlobUtil,
);

const PDF_URL = 'https://media.example/result.pdf';

const renderView = (onError = jest.fn()) => {
  const view = render(<PdfView url={PDF_URL} accessibilityLabel="Result" onError={onError} />);
  return {unmount: view.unmount, pdfProps: Pdf.mock.lastCall[0]};
};

test('downloads the URL with certificate checks on', () => {
  expect(renderView().pdfProps).toMatchObject({source: {uri: PDF_URL}, trustAllCerts: false});
});

test('deletes the cached copy when it unmounts', () => {
  const {unmount, pdfProps} = renderView();
  fakeFiles.set(getCachePath(pdfProps.source.cacheFileName), Buffer.of(1));
  unmount();
  expect(fakeFiles.size).toBe(0);
});

test('reports a file that fails to load', () => {
  const onError = jest.fn();
  renderView(onError).pdfProps.onError(new Error('DownloadFailed'));
  expect(onError).toHaveBeenCalledTimes(1);
});
