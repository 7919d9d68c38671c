import multipart from '@fastify/multipart';
import {z} from 'zod';
import {
  photoFieldsSchema,
  uploadedPhotoSchema,
} from '../../models/observation-api';
import {parseRequestInput} from '../../models/request-validation';
import type {ServerContext} from '../context';
import type {ApiServer} from '../http/types';
import {MultipartReader} from '../http/multipart-reader';
import {describeRefusals} from '../http/openapi';
import {downloadPhoto, uploadPhoto} from '../services/photo-service';

const jpegSchema = z
  .custom<Buffer>(Buffer.isBuffer, 'must be a file part')
  .meta({type: 'string', contentMediaType: 'image/jpeg'});
const uploadSchema = photoFieldsSchema.extend({file: jpegSchema});

export async function registerPhotoRoutes(
  app: ApiServer,
  context: ServerContext,
): Promise<void> {
  await app.register(multipart);
  const multipartReader = new MultipartReader();

  app.post(
    '/photos',
    {
      // The handler reads the parts and validates them against schema.body.
      validatorCompiler: () => () => true,
      schema: {
        summary: 'Upload a photo that an observation lists',
        consumes: ['multipart/form-data'],
        body: uploadSchema,
        response: {
          200: uploadedPhotoSchema,
          201: uploadedPhotoSchema,
          ...describeRefusals(
            'not_found',
            'observation_deleted',
            'photo_too_large',
            'quota_exceeded',
            'validation_failed',
            'invalid_photo',
            'photo_not_listed',
          ),
        },
      },
    },
    (request, reply) =>
      multipartReader.processParts(request, async parts => {
        const {file, ...fields} = parseRequestInput(uploadSchema, parts);
        const {remoteKey, isCreated} = await uploadPhoto(
          context,
          request.session,
          fields,
          file,
        );
        reply.status(isCreated ? 201 : 200);
        return {id: fields.id, remoteKey};
      }),
  );

  app.get(
    '/photos/:remoteKey',
    {
      schema: {
        summary: "Download one of the user's photos",
        params: z.object({remoteKey: z.string()}),
        response: {
          200: {
            description: 'The JPEG',
            content: {'image/jpeg': {schema: jpegSchema}},
          },
          ...describeRefusals('not_found'),
        },
      },
    },
    async ({session, params}, reply) => {
      const content = await downloadPhoto(context, session, params.remoteKey);
      return reply.type('image/jpeg').send(content);
    },
  );
}
