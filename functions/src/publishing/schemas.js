import { z } from 'zod';
import { MAX_CAPTION_LENGTH } from '../../common/limits.js';
import { hasAllowedMediaTypes, MAX_ALT_TEXT_LENGTH, POST_KINDS } from '../../common/postKinds.js';
import { MAX_PART_COUNT, PART_BATCH_SIZE } from '../../common/uploadParts.js';
import { createTextSchema, idSchema, requestIdSchema } from '../core/schemas.js';

const fractionSchema = z.number().min(0).max(1);
const timeSecSchema = z.number().min(0).max(1e6);

const fileSchema = z.strictObject({
  mediaType: z.enum(['image', 'video', 'audio']),
  sizeBytes: z.int().min(0),
  crop: z
    .strictObject({
      x: fractionSchema,
      y: fractionSchema,
      width: fractionSchema,
      height: fractionSchema,
    })
    .nullish(),
  trim: z
    .strictObject({ startSec: timeSecSchema, endSec: timeSecSchema })
    .refine(({ startSec, endSec }) => startSec < endSec, 'startSec must be less than endSec')
    .nullish(),
  coverTimeSec: timeSecSchema.nullish(),
  altText: createTextSchema(MAX_ALT_TEXT_LENGTH, { minLength: 0 }).nullish(),
});

const detailsSchema = z.strictObject({
  caption: createTextSchema(MAX_CAPTION_LENGTH, { minLength: 0 }),
  access: z.enum(['free', 'exclusive']),
  areCommentsEnabled: z.boolean(),
  scheduledAt: z.int().min(0).max(1e14).nullish(),
});

export const postIdInputSchema = z.strictObject({ postId: idSchema });

export const attemptInputSchema = z.strictObject({
  postId: idSchema,
  attemptId: requestIdSchema,
});

export const startUploadInputSchema = attemptInputSchema
  .extend({
    kind: z.enum(Object.keys(POST_KINDS)),
    isResume: z.boolean().nullish(),
    details: detailsSchema,
    files: z.array(fileSchema).max(POST_KINDS.image.maxFileCount),
  })
  .refine(
    ({ kind, files }) =>
      hasAllowedMediaTypes(
        kind,
        files.map(({ mediaType }) => mediaType),
      ),
    {
      error: ({ input }) =>
        `kind ${input.kind} does not allow files of mediaType [${input.files.map(({ mediaType }) => mediaType)}]`,
    },
  );

export const signUploadPartsInputSchema = attemptInputSchema.extend({
  fileIndex: z.int().min(0),
  partNumbers: z.array(z.int().min(1).max(MAX_PART_COUNT)).max(PART_BATCH_SIZE),
});

export const updateScheduledPostInputSchema = postIdInputSchema.extend({
  details: detailsSchema,
  altTexts: z.array(fileSchema.shape.altText).max(POST_KINDS.image.maxFileCount).nullish(),
});
