import { type HttpClient, uploadPhoto } from '@casita/client';
import type { ImagePickerService } from '../services/services';

/** Returns the urls in order. Uploads run sequentially, so each has the full bandwidth. */
export async function uploadPhotos(
  http: HttpClient,
  imagePicker: ImagePickerService,
  photoKeys: string[],
): Promise<string[]> {
  const photoUrls: string[] = [];
  for (const photoKey of photoKeys)
    photoUrls.push(await uploadPhoto(http, await imagePicker.readPhoto(photoKey)));
  return photoUrls;
}
