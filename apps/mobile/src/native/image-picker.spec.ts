import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { nativeImagePicker } from './image-picker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((uri) => ({ name: uri.split('/').at(-1), move: jest.fn() })),
}));

function mockPickedPhoto(width: number, height: number) {
  const image = {
    saveAsync: async ({ format }) => ({ uri: `file:///cache/photo.${format}` }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/photo.heic', width, height }],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

describe('pickPhotos', () => {
  it('reports a denied camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativeImagePicker.pickPhotos('camera', 3)).toBe('permission_denied');
  });

  it('returns no photo when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeImagePicker.pickPhotos('library', 3)).toEqual([]);
  });

  it('converts HEIC to JPEG', async () => {
    mockPickedPhoto(800, 600);

    expect(await nativeImagePicker.pickPhotos('library', 3)).toEqual(['photo.jpeg']);
  });

  it.each([
    [8064, 6048, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [800, 600, []],
  ])('resizes a %ix%i photo with %j', async (width, height, expectedCalls) => {
    const context = mockPickedPhoto(width, height);

    await nativeImagePicker.pickPhotos('library', 3);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('rejects when the photo cannot be decoded', async () => {
    mockPickedPhoto(800, 600).renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(nativeImagePicker.pickPhotos('library', 3)).rejects.toThrow(
      'Could not load the image',
    );
  });
});
