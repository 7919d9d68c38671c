import type {MultipartFile} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {ApiError} from '../../models/api-errors';
import {MAX_PHOTO_BYTES} from '../../models/limits';
import {getSystemErrorCode} from '../system-errors';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_BUFFERED_BYTES = 64 * 1024 * 1024;
const MAX_BUFFERED_BYTES_PER_USER = MAX_BUFFERED_BYTES / 2;
const MULTIPART_LIMITS = {parts: 8, fieldSize: 256, fileSize: MAX_PHOTO_BYTES};

function rejectLargePhoto(): never {
  throw new ApiError(
    'photo_too_large',
    `file exceeds the limit of ${MAX_PHOTO_BYTES} bytes`,
  );
}

function convertParserError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (getSystemErrorCode(error) === 'FST_REQ_FILE_TOO_LARGE') {
    rejectLargePhoto();
  }
  return new ApiError(
    'malformed_request',
    `The body must be complete multipart data of at most ${MULTIPART_LIMITS.parts} parts`,
  );
}

async function readFilePart(
  {file}: MultipartFile,
  reserveBytes: (byteCount: number) => void,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    if (file.truncated) {
      rejectLargePhoto();
    }
    reserveBytes(chunk.length);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function readParts(
  request: FastifyRequest,
  reserveBytes: (byteCount: number) => void,
): Promise<Record<string, unknown>> {
  if (!request.isMultipart()) {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Type must be multipart/form-data',
    );
  }
  if (
    Number(request.headers['content-length']) >
    MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
  ) {
    rejectLargePhoto();
  }
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts({limits: MULTIPART_LIMITS})) {
      entries.push([
        part.fieldname,
        part.type === 'file'
          ? await readFilePart(part, reserveBytes)
          : part.value,
      ]);
    }
  } catch (error) {
    // A client reads the refusal only after it has sent the rest of the body.
    request.raw.unpipe().resume();
    throw convertParserError(error);
  }
  return Object.fromEntries(entries);
}

/**
 * Reads uploads into memory, because a temporary file would put a photo's GPS
 * metadata on disk, and bounds the memory of all uploads in progress.
 */
export class MultipartReader {
  private bufferedByteCount = 0;
  private readonly bufferedByteCountByUser = new Map<string, number>();

  /** The parts count against the memory limit until `handleParts` settles. */
  async processParts<Result>(
    request: FastifyRequest,
    handleParts: (parts: Record<string, unknown>) => Promise<Result>,
  ): Promise<Result> {
    const userId = request.session.user.id;
    let reservedByteCount = 0;
    try {
      const parts = await readParts(request, byteCount => {
        reservedByteCount += byteCount;
        if (
          this.addBufferedBytes(userId, byteCount) >
            MAX_BUFFERED_BYTES_PER_USER ||
          this.bufferedByteCount > MAX_BUFFERED_BYTES
        ) {
          throw new ApiError(
            'unavailable',
            `Uploads in progress exceed the limit of ${MAX_BUFFERED_BYTES_PER_USER} bytes per account or ${MAX_BUFFERED_BYTES} bytes in total`,
            {retryAfterSeconds: 5},
          );
        }
      });
      return await handleParts(parts);
    } finally {
      this.addBufferedBytes(userId, -reservedByteCount);
    }
  }

  /** Returns the user's new total. */
  private addBufferedBytes(userId: string, byteCount: number): number {
    const userByteCount =
      (this.bufferedByteCountByUser.get(userId) ?? 0) + byteCount;
    this.bufferedByteCount += byteCount;
    if (userByteCount === 0) {
      this.bufferedByteCountByUser.delete(userId);
    } else {
      this.bufferedByteCountByUser.set(userId, userByteCount);
    }
    return userByteCount;
  }
}
