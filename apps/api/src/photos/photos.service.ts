import { randomUUID } from 'node:crypto';
import { createReadStream, mkdirSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { DAY_MS, type UploadedPhoto } from '@casita/contracts';
import { Injectable, type OnModuleInit, StreamableFile } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { and, eq, lt } from 'drizzle-orm';
import { ApiError, requireFound } from '../common/api-error';
import { AppClock, PRUNE_INTERVAL_MS } from '../common/app-clock';
import type { AppConfig } from '../config/app-config';
import { Database } from '../database/database';
import { getPhotoDirectory } from '../paths';
import { isUnattached, type PhotoRow, photos } from './photos.table';
import { sanitizePhoto } from './sanitize-photo';

const UNATTACHED_RETENTION_MS = DAY_MS;
const MAX_UNATTACHED_PHOTOS_PER_RESIDENT = 100;

@Injectable()
export class PhotosService implements OnModuleInit {
  private readonly photoDirectory: string;

  constructor(
    config: ConfigService<AppConfig, true>,
    private readonly database: Database,
    private readonly clock: AppClock,
  ) {
    this.photoDirectory = getPhotoDirectory(config.get('DATA_DIRECTORY'));
  }

  onModuleInit(): void {
    mkdirSync(this.photoDirectory, { recursive: true });
    this.clock.setInterval(() => this.pruneUnattachedPhotos(), PRUNE_INTERVAL_MS);
  }

  async storePhoto(residentId: string, upload: Buffer): Promise<UploadedPhoto> {
    const { orm } = this.database;
    const unattachedPhotos = orm
      .select()
      .from(photos)
      .where(and(eq(photos.residentId, residentId), isUnattached))
      .all();
    if (unattachedPhotos.length >= MAX_UNATTACHED_PHOTOS_PER_RESIDENT) {
      throw new ApiError(
        'rate_limited',
        `A resident can have at most ${MAX_UNATTACHED_PHOTOS_PER_RESIDENT} unattached photos`,
      );
    }
    const { bytes, contentType } = await sanitizePhoto(upload);
    const id = randomUUID();
    await writeFile(join(this.photoDirectory, id), bytes, { flush: true });
    orm.insert(photos).values({ id, residentId, contentType, createdAt: this.clock.now() }).run();
    return { url: `/photos/${id}` };
  }

  openOwnPhoto(residentId: string, photoId: string): StreamableFile {
    const photo = this.findPhoto(photoId);
    return this.openFile(
      requireFound(photo?.residentId === residentId ? photo : undefined, 'photo', photoId),
    );
  }

  openAnyPhoto(photoId: string): StreamableFile {
    return this.openFile(requireFound(this.findPhoto(photoId), 'photo', photoId));
  }

  /** Exempts the photos from pruning. Throws unless the resident uploaded each of them. */
  attachPhotos(residentId: string, photoUrls: string[]): void {
    for (const url of photoUrls) {
      const { changes } = this.database.orm
        .update(photos)
        .set({ isAttached: true })
        .where(and(eq(photos.id, basename(url)), eq(photos.residentId, residentId)))
        .run();
      if (changes === 0)
        throw new ApiError('photo_unknown', `photoUrls: ${url} is not a photo of this resident`);
    }
  }

  private findPhoto(photoId: string): PhotoRow | undefined {
    return this.database.orm.select().from(photos).where(eq(photos.id, photoId)).get();
  }

  private openFile(photo: PhotoRow): StreamableFile {
    return new StreamableFile(createReadStream(join(this.photoDirectory, photo.id)), {
      type: photo.contentType,
    });
  }

  private async pruneUnattachedPhotos(): Promise<void> {
    const deletedPhotos = this.database.orm
      .delete(photos)
      .where(and(isUnattached, lt(photos.createdAt, this.clock.now() - UNATTACHED_RETENTION_MS)))
      .returning()
      .all();
    for (const photo of deletedPhotos)
      await rm(join(this.photoDirectory, photo.id), { force: true });
  }
}
