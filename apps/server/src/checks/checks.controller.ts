import {
  checkReplySchema,
  checkRequestSchema,
  checkSchema,
  MAX_IMAGE_BYTES,
  type Check,
  type CheckReply,
  type CheckRequest,
} from '@forelook/contract';
import {
  Body,
  Controller,
  Get,
  Header,
  Post,
  Query,
  UploadedFiles,
  UseInterceptors,
} from '@nestjs/common';
import { AnyFilesInterceptor } from '@nestjs/platform-fastify/multipart';
import { ApiBody, ApiConsumes, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { CurrentUser, PlusOnly, type User } from '../auth/access';
import { Answers } from '../http/answers';
import { ApiError } from '../http/api-error';
import { CallerGone } from '../http/caller-gone';
import { Id } from '../http/validation';
import { ChecksService } from './checks.service';
import { ThumbnailsService } from './thumbnails.service';

const BYTES = { type: 'string', format: 'binary' };
const UPLOAD_LIMITS = { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 4, fieldSize: 1024 };
const NO_FILE = 'Send the image as a file in multipart/form-data.';
const imageIdSchema = checkRequestSchema.pick({ id: true });

@Controller('checks')
export class ChecksController {
  constructor(
    private readonly checks: ChecksService,
    private readonly thumbnails: ThumbnailsService,
  ) {}

  @Post()
  @Answers(checkReplySchema)
  checkLink(
    @CurrentUser() user: User,
    @Body({ schema: checkRequestSchema }) request: CheckRequest,
    @CallerGone() callerGone: AbortSignal,
  ): Promise<CheckReply> {
    return this.checks.checkLink(user, request, callerGone);
  }

  /** The interceptor keeps the upload in memory. */
  @PlusOnly()
  @Post('image')
  @UseInterceptors(AnyFilesInterceptor({ limits: UPLOAD_LIMITS }))
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', required: ['image'], properties: { image: BYTES } } })
  @Answers(checkReplySchema)
  checkImage(
    @CurrentUser() user: User,
    @Query({ schema: imageIdSchema }) query: Pick<CheckRequest, 'id'>,
    @Body({ schema: imageIdSchema.optional() }) form: Pick<CheckRequest, 'id'> | undefined,
    @UploadedFiles() files: { buffer: Buffer }[] | undefined,
    @CallerGone() callerGone: AbortSignal,
  ): Promise<CheckReply> {
    const file = files?.[0];
    if (!file) throw new ApiError('invalid_request', { message: NO_FILE });
    return this.checks.checkImage(
      user,
      { id: query.id ?? form?.id, image: file.buffer },
      callerGone,
    );
  }

  @Post(':id/cancel')
  @Answers(checkSchema)
  cancel(@CurrentUser() user: User, @Id() id: string): Promise<Check> {
    return this.checks.cancel(user, id);
  }

  @Get(':id')
  @Answers(checkSchema)
  read(@CurrentUser() user: User, @Id() id: string): Promise<Check> {
    return this.checks.read(user, id);
  }

  @Get(':id/thumbnail')
  @Header('content-type', 'image/webp')
  @Header('cache-control', 'private, max-age=86400, immutable')
  @Header('vary', 'authorization, origin')
  @ApiProduces('image/webp')
  @ApiOkResponse({ schema: BYTES })
  thumbnail(@CurrentUser() user: User, @Id() id: string): Promise<Buffer> {
    return this.thumbnails.read(user, id);
  }
}
