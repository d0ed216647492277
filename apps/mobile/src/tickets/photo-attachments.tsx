import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_MESSAGE } from '@casita/contracts';
import {
  Banner,
  Button,
  Column,
  fixedColors,
  Icon,
  Row,
  radius,
  spacing,
  Touchable,
} from '@casita/ui';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenSettingsButton } from '../components/system-buttons';
import type { TextKey } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import type { ImagePickerService, PhotoSource } from '../services/services';
import { useServices } from '../services/services-context';

const PICK_MUTATION_KEY = ['pickPhotos'];

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

function getPhotoErrorKey({ size, type }: Blob): TextKey | undefined {
  if (type !== 'image/jpeg' && type !== 'image/png') return 'errors.photo_type_unsupported';
  return size > MAX_PHOTO_BYTES ? 'errors.photo_too_large' : undefined;
}

async function pickValidPhotos(
  imagePicker: ImagePickerService,
  source: PhotoSource,
  maxCount: number,
): Promise<{ validKeys: string[]; errorKey?: TextKey }> {
  const pickedKeys = await imagePicker.pickPhotos(source, maxCount);
  if (pickedKeys === 'permission_denied') return { validKeys: [], errorKey: 'photos.cameraDenied' };

  const validKeys: string[] = [];
  let errorKey: TextKey | undefined;
  for (const photoKey of pickedKeys) {
    // Some Android pickers ignore the selection limit.
    const photoErrorKey =
      validKeys.length < maxCount
        ? getPhotoErrorKey(await imagePicker.readPhoto(photoKey))
        : 'photos.tooMany';
    if (photoErrorKey) imagePicker.deletePhoto(photoKey);
    else validKeys.push(photoKey);
    errorKey ??= photoErrorKey;
  }
  return { validKeys, errorKey };
}

/** A form must not be submitted while a picked photo is still being converted. */
export function useIsPickingPhotos(): boolean {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}

interface PhotoAttachmentsProps {
  isDisabled?: boolean;
  photoKeys: string[];
  onChange(photoKeys: string[]): void;
}

export function PhotoAttachments({
  photoKeys,
  onChange,
  isDisabled,
}: PhotoAttachmentsProps): ReactNode {
  const { getText } = useLocale();
  const { imagePicker } = useServices();
  const remainingCount = MAX_PHOTOS_PER_MESSAGE - photoKeys.length;
  const picking = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: (source: PhotoSource) => pickValidPhotos(imagePicker, source, remainingCount),
    onSuccess: ({ validKeys }) => onChange([...photoKeys, ...validKeys]),
  });
  const errorKey = picking.error ? 'photos.unreadable' : picking.data?.errorKey;

  function removePhoto(photoKey: string): void {
    onChange(photoKeys.filter((key) => key !== photoKey));
    imagePicker.deletePhoto(photoKey);
  }

  return (
    <Column gap="sm">
      {photoKeys.length > 0 && (
        <Row gap="sm">
          {photoKeys.map((photoKey, index) => (
            <Touchable
              key={photoKey}
              aria-label={getText('photos.remove', { number: index + 1 })}
              disabled={isDisabled}
              onPress={() => removePhoto(photoKey)}
            >
              <Image
                source={{ uri: imagePicker.getPhotoUri(photoKey) }}
                cachePolicy="none"
                alt=""
                style={styles.thumbnail}
              />
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color={fixedColors.white} />
              </View>
            </Touchable>
          ))}
        </Row>
      )}
      {remainingCount > 0 && (
        <Row gap="sm" style={styles.sources}>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              label={getText(`photos.${source}`)}
              icon={icon}
              variant="outlined"
              isCompact
              isDisabled={isDisabled || picking.isPending}
              onPress={() => picking.mutate(source)}
            />
          ))}
        </Row>
      )}
      {errorKey && (
        <Banner tone="danger" icon="alert-circle-outline" message={getText(errorKey)}>
          {errorKey === 'photos.cameraDenied' && <OpenSettingsButton />}
        </Banner>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: radius.md },
  removeIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: fixedColors.scrim,
  },
  sources: { flexWrap: 'wrap' },
});
