import { errorResponseSchema } from '@casita/contracts';
import type { INestApplication, Type } from '@nestjs/common';
import { MetadataScanner, ModulesContainer, Reflector } from '@nestjs/core';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiResponse,
  DocumentBuilder,
  SwaggerModule,
} from '@nestjs/swagger';
import manifest from '../package.json' with { type: 'json' };
import { getRouteAccess, ResponseSchema } from '../src/common/route-decorators';
import { PhotosController } from '../src/photos/photos.controller';

const errorSchema = errorResponseSchema.meta({ id: 'Error' });

const PHOTO_UPLOAD_DECORATORS = [
  ApiConsumes('multipart/form-data'),
  ApiBody({
    schema: {
      type: 'object',
      required: ['photo'],
      properties: { photo: { type: 'string', format: 'binary' } },
    },
  }),
];

/** Swagger's decorators are applied here, so that the running API never loads the package. */
function describeRoute(controller: Type, methodName: string): void {
  const descriptor = Object.getOwnPropertyDescriptor(controller.prototype, methodName);
  const { status, schema } = new Reflector().get(ResponseSchema, descriptor.value);
  const access = getRouteAccess({ getClass: () => controller, getHandler: () => descriptor.value });
  const decorators = [
    ApiResponse({ status, description: 'Success', standardSchema: schema }),
    ApiResponse({ status: 'default', description: 'Error', standardSchema: errorSchema }),
    ...(access === 'public' ? [] : [ApiBearerAuth(access)]),
    ...(descriptor.value === PhotosController.prototype.uploadPhoto ? PHOTO_UPLOAD_DECORATORS : []),
  ];
  Reflect.decorate(decorators, controller.prototype, methodName, descriptor);
}

export function createOpenApiDocument(app: INestApplication) {
  for (const module of app.get(ModulesContainer).values()) {
    for (const { metatype } of module.controllers.values()) {
      for (const name of new MetadataScanner().getAllMethodNames(metatype.prototype))
        describeRoute(metatype, name);
    }
  }
  const config = new DocumentBuilder()
    .setTitle('Casita API')
    .setVersion(manifest.version)
    .addBearerAuth(
      { type: 'http', description: 'The session token from POST /auth/sign-in' },
      'resident',
    )
    .addBearerAuth(
      { type: 'http', bearerFormat: 'opaque', description: 'PLATFORM_API_KEY' },
      'platform',
    )
    .build();
  return SwaggerModule.createDocument(app, config);
}
