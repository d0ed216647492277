import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePickerService } from '../services/services';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

// The system can purge the cache directory, and a draft must keep its photos.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'ticket-photos');
}

// A key is a file name, because iOS changes the app's absolute path at each update.
function getPhotoFile(photoKey: string): File {
  return new File(getPhotoDirectory(), photoKey);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Always re-encodes, because the picker can return HEIC data with a JPEG label. */
async function storeAsJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const jpegFile = new File(
    (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri,
  );
  image.release();
  context.release();

  getPhotoDirectory().create({ idempotent: true });
  await jpegFile.move(getPhotoDirectory());
  deleteIfExists(new File(uri));
  return jpegFile.name;
}

export const nativeImagePicker: ImagePickerService = {
  async pickPhotos(source, maxCount) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      return 'permission_denied';

    const { assets } =
      source === 'camera'
        ? await launchCameraAsync({ mediaTypes: 'images' })
        : await launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    const photoKeys: string[] = [];
    // One at a time: a decoded 48-megapixel photo takes about 200 MB.
    for (const asset of assets ?? []) photoKeys.push(await storeAsJpeg(asset));
    return photoKeys;
  },
  getPhotoUri: (photoKey) => getPhotoFile(photoKey).uri,
  readPhoto: async (photoKey) => getPhotoFile(photoKey),
  deletePhoto: (photoKey) => deleteIfExists(getPhotoFile(photoKey)),
  deleteAllPhotos: () => deleteIfExists(getPhotoDirectory()),
};
