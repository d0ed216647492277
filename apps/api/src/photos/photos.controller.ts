import { MAX_PHOTO_BYTES, type UploadedPhoto, uploadedPhotoSchema } from '@casita/contracts';
import {
  Controller,
  Get,
  Param,
  Post,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiError } from '../common/api-error';
import {
  Access,
  type ActiveSession,
  CurrentSession,
  SuccessResponse,
} from '../common/route-decorators';
import { PhotosService } from './photos.service';

const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 };

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Post('photos')
  @UseInterceptors(FileInterceptor('photo', { limits: UPLOAD_LIMITS }))
  @SuccessResponse(201, uploadedPhotoSchema)
  uploadPhoto(
    @CurrentSession() session: ActiveSession,
    @UploadedFile() file: { buffer: Buffer } | undefined,
  ): Promise<UploadedPhoto> {
    if (!file) throw new ApiError('validation_failed', 'photo: a multipart file field is required');
    return this.photos.storePhoto(session.residentId, file.buffer);
  }

  @Get('photos/:id')
  @SuccessResponse(200)
  downloadPhoto(
    @CurrentSession() session: ActiveSession,
    @Param('id') photoId: string,
  ): StreamableFile {
    return this.photos.openOwnPhoto(session.residentId, photoId);
  }

  @Get('platform/photos/:id')
  @Access('platform')
  @SuccessResponse(200)
  downloadPlatformPhoto(@Param('id') photoId: string): StreamableFile {
    return this.photos.openAnyPhoto(photoId);
  }
}
