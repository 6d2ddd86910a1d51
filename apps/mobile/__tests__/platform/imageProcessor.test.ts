import { Paths } from 'expo-file-system';
import { fileStore } from '../../src/platform/fileStore';
import { imageProcessor } from '../../src/platform/imageProcessor';
import { clearFileSystem, createFile, createNativeError, listNames } from './nativeFixtures';

const SOURCE_URI = 'file:///cache/ImagePicker/a.heic';

const mockLoadImage = jest.fn();
const mockManipulate = jest.fn();

jest.mock('expo-image', () => ({
  Image: { loadAsync: (...parameters: unknown[]): unknown => mockLoadImage(...parameters) },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (source: unknown): unknown => mockManipulate(source) },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubNativeImages({ isAnimated = false } = {}) {
  const loadedImage = { isAnimated, release: jest.fn() };
  const renderedImage = { width: 2560, height: 1920, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    rotate: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(renderedImage),
    release: jest.fn(),
  };
  mockLoadImage.mockReset().mockResolvedValue(loadedImage);
  mockManipulate.mockReset().mockReturnValue(context);
  return { loadedImage, renderedImage, context };
}

beforeEach(clearFileSystem);

test('passes a size-bounded bitmap to the manipulator instead of the URI', async () => {
  const { loadedImage } = stubNativeImages();

  await imageProcessor.decodeImage(SOURCE_URI, 2560);

  expect(mockLoadImage).toHaveBeenCalledWith(
    { uri: SOURCE_URI },
    { maxWidth: 2560, maxHeight: 2560 },
  );
  expect(mockManipulate).toHaveBeenCalledWith(loadedImage);
});

test('passes an animation to the manipulator by URI', async () => {
  stubNativeImages({ isAnimated: true });

  await imageProcessor.decodeImage(SOURCE_URI, 2560);

  expect(mockManipulate).toHaveBeenCalledWith(SOURCE_URI);
});

test('holds only the rendered image after decoding', async () => {
  const { loadedImage, renderedImage, context } = stubNativeImages();

  await imageProcessor.decodeImage(SOURCE_URI, 2560);

  expect(loadedImage.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(renderedImage.release).not.toHaveBeenCalled();
});

test('releases the native objects when rendering fails', async () => {
  const error = createNativeError('ERR_IMAGE_NOT_FOUND');
  const { loadedImage, context } = stubNativeImages();
  context.renderAsync.mockRejectedValue(error);

  await expect(imageProcessor.decodeImage(SOURCE_URI, 2560)).rejects.toBe(error);
  expect(loadedImage.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('rotates the rendered image in a new context', async () => {
  const { renderedImage, context } = stubNativeImages();
  const image = await imageProcessor.decodeImage(SOURCE_URI, 2560);

  await image.rotate(90);

  expect(mockManipulate).toHaveBeenLastCalledWith(renderedImage);
  expect(context.rotate).toHaveBeenCalledWith(90);
});

test('moves the saved JPEG from the cache into app storage', async () => {
  const { renderedImage } = stubNativeImages();
  const { uri } = createFile(Paths.cache, 'output.jpg', [0xff, 0xd8, 0xff, 0xd9]);
  renderedImage.saveAsync.mockResolvedValue({ uri });
  const image = await imageProcessor.decodeImage(SOURCE_URI, 2560);

  await image.saveJpeg('photos/a.jpg', 0.85);

  expect(await fileStore.getFileSize('photos/a.jpg')).toBe(4);
  expect(listNames(Paths.cache)).toEqual([]);
});

test.each([
  ['truncated', [0xff, 0xd8, 0x00]],
  ['empty', []],
])('rejects and stores nothing when a full disk leaves the JPEG %s', async (_state, bytes) => {
  const { renderedImage } = stubNativeImages();
  const { uri } = createFile(Paths.cache, 'output.jpg', bytes);
  renderedImage.saveAsync.mockResolvedValue({ uri });
  const image = await imageProcessor.decodeImage(SOURCE_URI, 2560);

  await expect(image.saveJpeg('photos/a.jpg', 0.85)).rejects.toThrow('Truncated JPEG');
  expect([...listNames(Paths.document), ...listNames(Paths.cache)]).toEqual([]);
});
