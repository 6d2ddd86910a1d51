import { act, screen, waitFor } from '@testing-library/react-native';
import { listMediaPaths } from '@yardbook/core/files/cleanup';
import { createPickedFile } from '../../../../packages/core/__tests__/support/images';
import { fillField, openTab, pressButton, pressMenuAction, pressText } from '../support/actions';
import { createTestApp, insertRecord } from '../support/testApp';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const EMPTY_PROMPT = 'Add a manual or a link';

async function openReferences({ launchApp }: TestApp) {
  await launchApp();
  await openTab('More');
  await pressText('References');
}

function insertLink({ context }: TestApp, title: string, url: string) {
  return insertRecord(context, 'Reference', { title, type: 'Link', url, fileUri: null });
}

/** Opens a stored reference whose file has `content`, or is missing when that is null. */
async function openPdf(content: string | null = '%PDF-1.7') {
  const app = await createTestApp();
  const fileUri = 'pdfs/guide.pdf';
  if (content !== null) await app.context.files.writeBytes(fileUri, Buffer.from(content));
  await insertRecord(app.context, 'Reference', {
    title: 'Decoder guide',
    type: 'Manual',
    url: null,
    fileUri,
  });
  await openReferences(app);
  await pressText('Decoder guide');
  return app;
}

function waitForPdfViewProps({ services }: TestApp) {
  return waitFor(() => {
    const props = services.PdfView.mock.lastCall?.[0];
    if (!props) throw new Error('PdfView has not rendered');
    return props;
  });
}

describe('links', () => {
  test('completes "example.com" to https and opens it in the browser', async () => {
    const app = await createTestApp();
    await openReferences(app);
    await pressButton('Add link');
    await fillField('Title', 'Club');
    await fillField('Web address', 'example.com');
    await pressButton('Save');

    await pressText('Link · example.com');

    expect(app.services.links.openUrl).toHaveBeenCalledWith('https://example.com');
  });

  test('refuses to save another scheme', async () => {
    await openReferences(await createTestApp());
    await pressButton('Add link');
    await fillField('Title', 'Club');
    await fillField('Web address', 'ftp://example.com');

    await pressButton('Save');

    expect(await screen.findByText(/Only http and https links/)).toBeOnTheScreen();
  });

  test('refuses to open another scheme that was already stored', async () => {
    const app = await createTestApp();
    await insertLink(app, 'Club', 'tel:5551234');
    await openReferences(app);

    await pressText('Club');

    expect(await screen.findByText(/only opens web links/)).toBeOnTheScreen();
    expect(app.services.links.openUrl).not.toHaveBeenCalled();
  });

  test('search narrows the list', async () => {
    const app = await createTestApp();
    await insertLink(app, 'Club', 'https://example.com');
    await insertLink(app, 'Standards', 'https://nmra.org');
    await openReferences(app);
    await screen.findByText('Club');

    await fillField(/^Search: /, 'nmra');

    await waitFor(() => expect(screen.queryByText('Club')).toBeNull());
    expect(screen.getByText('Standards')).toBeOnTheScreen();
  });

  test('deletes from the editor', async () => {
    const app = await createTestApp();
    await insertLink(app, 'Club', 'https://example.com');
    await openReferences(app);
    await pressButton('Edit Club');

    await pressMenuAction('Delete');
    await screen.findByText('Delete Club?');
    await pressButton('Delete');

    expect(await screen.findByText(EMPTY_PROMPT)).toBeOnTheScreen();
  });
});

describe('Add PDF', () => {
  test('stores the file and offers to rename it', async () => {
    const app = await createTestApp();
    const pickedFile = await createPickedFile(Buffer.from('%PDF-1.7'));
    app.services.documentPicker.pickDocument.mockResolvedValue({ ...pickedFile, name: 'bus.pdf' });
    await openReferences(app);

    await pressButton('Add PDF');
    await screen.findByDisplayValue('bus');
    await fillField('Title', 'Track bus');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Edit Track bus' })).toBeOnTheScreen();
    expect(await listMediaPaths(app.context)).toHaveLength(1);
  });

  test('a cancelled pick changes nothing', async () => {
    const app = await createTestApp();
    await openReferences(app);

    await pressButton('Add PDF');

    await waitFor(() => expect(app.services.documentPicker.pickDocument).toHaveBeenCalled());
    expect(await screen.findByText(EMPTY_PROMPT)).toBeOnTheScreen();
    expect(await listMediaPaths(app.context)).toEqual([]);
  });
});

describe('the PDF viewer', () => {
  test('shows the page count', async () => {
    const { onPageChange } = await waitForPdfViewProps(await openPdf());

    act(() => onPageChange(2, 14));

    expect(screen.getByText('Page 2 of 14')).toBeOnTheScreen();
  });

  test('offers to remove a reference whose file is missing', async () => {
    await openPdf(null);
    await screen.findByText('File is missing or damaged');

    await pressButton('Remove');
    await pressButton('Delete');

    expect(await screen.findByText(EMPTY_PROMPT)).toBeOnTheScreen();
  });

  test('does not pass a file without a PDF header to the native view', async () => {
    const { services } = await openPdf('<html>');

    expect(await screen.findByText('File is missing or damaged')).toBeOnTheScreen();
    expect(services.PdfView).not.toHaveBeenCalled();
  });

  test('does not call a password-protected file damaged', async () => {
    const { onError } = await waitForPdfViewProps(await openPdf());

    act(() => onError('passwordProtected'));

    expect(screen.getByText('This PDF needs a password')).toBeOnTheScreen();
    expect(screen.queryByText(/damaged/)).toBeNull();
  });

  test('shares a copy named after the title', async () => {
    const { services } = await openPdf();

    await pressMenuAction('Share PDF');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/^temporary\/.+\/Decoder guide\.pdf$/),
        'application/pdf',
      ),
    );
  });
});
