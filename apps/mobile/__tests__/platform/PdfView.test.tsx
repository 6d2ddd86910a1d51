import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from '../../src/platform/PdfView';

jest.mock('react-native-pdf', () => {
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  return { __esModule: true, default: (props: object) => <View testID="native-pdf" {...props} /> };
});

async function renderPdfView() {
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn(), onLinkPress: jest.fn() };
  render(<PdfView uri="file:///document/pdfs/a.pdf" {...callbacks} />);
  return { ...callbacks, nativeView: await screen.findByTestId('native-pdf') };
}

test('reports the page count once the document has loaded', async () => {
  const { nativeView, onPageChange } = await renderPdfView();

  fireEvent(nativeView, 'loadComplete', 12);

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});

test.each([
  ['Password required or incorrect password.', 'passwordProtected'],
  ['Load pdf failed. path=/document/pdfs/a.pdf', 'damaged'],
])('maps the native error "%s" to %s', async (message, expectedReason) => {
  const { nativeView, onError } = await renderPdfView();

  fireEvent(nativeView, 'error', new Error(message));

  expect(onError).toHaveBeenCalledWith(expectedReason);
});
