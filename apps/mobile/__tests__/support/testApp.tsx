import { render, screen } from '@testing-library/react-native';
import type { CoreContext } from '@yardbook/core/context';
import { createNodeSqlDriver } from '@yardbook/dev/node/nodeSqlDriver';
import { createTestContext } from '../../../../packages/core/__tests__/support/testContext';
import { App } from '../../src/App';
import type { DatePickerProps, PdfViewProps, Services } from '../../src/services/types';

export * from '../../../../packages/core/__tests__/support/records';

/** Device services as Jest mocks: pickers cancel and everything else succeeds. */
function createDeviceMocks({ files }: CoreContext) {
  const settingValues: Record<string, string> = {};
  return {
    settings: {
      readAllValues: () => Promise.resolve({ ...settingValues }),
      writeValue: (key, value) => {
        settingValues[key] = value;
        return Promise.resolve();
      },
    },
    imagePicker: {
      takePhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      pickPhotos: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      getPendingImages: jest.fn().mockResolvedValue([]),
      deletePickedImage: jest.fn().mockResolvedValue(undefined),
    },
    documentPicker: {
      pickDocument: jest.fn().mockResolvedValue(null),
      saveToDirectory: jest.fn().mockResolvedValue('cancelled'),
    },
    sharing: {
      isAvailable: jest.fn().mockResolvedValue(true),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    printer: {
      createPdf: jest.fn((html: string, _pageSize: unknown, targetPath: string) =>
        files.writeBytes(targetPath, Buffer.from(`%PDF-1.7\n${html}`)),
      ),
      printPdf: jest.fn().mockResolvedValue(undefined),
    },
    readAssetBase64: jest.fn().mockResolvedValue(''),
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    playHaptic: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    scheduleIdleTask: jest.fn((_task: () => void) => jest.fn()),
    setNativeTheme: jest.fn(),
    hideSplashScreen: jest.fn(),
    PdfView: jest.fn((_props: PdfViewProps) => null),
    DatePicker: jest.fn((_props: DatePickerProps) => null),
  } satisfies Partial<Services>;
}

/**
 * The real app on real SQLite and files. Store records through `context`, then call `launchApp`;
 * calling it again restarts the app on the same data.
 */
export async function createTestApp() {
  const sqlDriver = createNodeSqlDriver();
  const context = await createTestContext(sqlDriver);
  const { files, images, createId, getNow } = context;
  const services = {
    ...createDeviceMocks(context),
    appVersion: '1.0.0',
    openSqlDriver: jest.fn(() => Promise.resolve(sqlDriver)),
    getLocale: () => ({ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }),
    files,
    images,
    createId,
    getNow,
  } satisfies Services;

  let isRendered = false;
  async function launchApp() {
    if (isRendered) screen.unmount();
    isRendered = true;
    render(<App services={services} />);
    await screen.findAllByRole('heading');
  }

  return { context, services, sqlDriver, launchApp };
}
