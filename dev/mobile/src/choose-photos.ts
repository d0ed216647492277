import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system's picker, which is a file chooser in a browser, and returns data URIs. */
export async function choosePhotosFromLibrary(): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    base64: true,
    allowsMultipleSelection: true,
    quality: 0.3,
  });
  return (assets ?? []).map(({ mimeType, base64 }) => `data:${mimeType};base64,${base64}`);
}
