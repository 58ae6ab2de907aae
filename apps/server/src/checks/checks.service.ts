import { randomUUID } from 'node:crypto';
import { parseLink, type Check, type CheckReply, type CheckRequest } from '@forelook/contract';
import { Inject, Injectable } from '@nestjs/common';
import type { User } from '../auth/access';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { storable } from '../database/storable';
import { ApiError } from '../http/api-error';
import { pictureFormatOf } from '../preview/net/picture';
import type { ServerServices } from '../services';
import { SERVICES } from '../tokens';
import { AdmissionService } from './admission.service';
import { readCheck } from './check-queries';
import { abandonedBefore, CANCELLED } from './ending';
import { pageFindings, pictureFindings } from './findings';
import { OutcomesService } from './outcomes.service';
import { RunnerService } from './runner.service';

@Injectable()
export class ChecksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly admissions: AdmissionService,
    private readonly outcomes: OutcomesService,
    private readonly runner: RunnerService,
    @Inject(SERVICES) private readonly services: ServerServices,
  ) {}

  checkLink(user: User, request: CheckRequest, callerGone: AbortSignal): Promise<CheckReply> {
    const link = parseLink(request.url);
    if (!link.ok) throw new ApiError(link.error);
    const { reader, scorer } = this.services;
    return this.runner.run({
      user,
      callerGone,
      recheck: request.recheck,
      draft: {
        id: request.id ?? randomUUID(),
        userId: user.id,
        inputKind: 'url',
        url: link.url,
        linkKey: storable(link.key),
        host: link.host,
        sourceType: link.sourceType,
        stage: 'reading',
      },
      async judge(signal, onScoring) {
        const reading = await reader(link.url, { signal, pictures: user.tier === 'plus' });
        onScoring();
        if (reading.kind === 'picture') {
          const assessment = await scorer.scoreImage(reading.bytes, signal);
          return { findings: pictureFindings(assessment, reading.host) };
        }
        const { preview } = reading;
        const assessment = await scorer.scorePreview(preview, signal);
        return {
          findings: pageFindings(preview, assessment, link.host),
          imageUrl: preview.imageUrl,
        };
      },
    });
  }

  checkImage(
    user: User,
    { id = randomUUID(), image }: { id?: string; image: Buffer },
    callerGone: AbortSignal,
  ): Promise<CheckReply> {
    const format = pictureFormatOf(image);
    if (format !== 'jpeg' && format !== 'png') {
      throw new ApiError('image_type', { message: 'Send the image as a JPEG or PNG.' });
    }
    return this.runner.run({
      user,
      callerGone,
      draft: {
        id,
        userId: user.id,
        inputKind: 'image',
        url: null,
        linkKey: null,
        host: null,
        sourceType: 'image',
        stage: 'scoring',
      },
      judge: async (signal) => ({
        findings: pictureFindings(await this.services.scorer.scoreImage(image, signal), null),
      }),
    });
  }

  async cancel(user: User, id: string): Promise<Check> {
    await this.outcomes.forestall({ userId: user.id, id }, CANCELLED);
    return this.read(user, id);
  }

  async read(user: User, id: string): Promise<Check> {
    const now = this.clock.now();
    const check = await readCheck(this.database.orm, user, id, now);
    if (check.status !== 'pending' || new Date(check.createdAt) > abandonedBefore(now))
      return check;
    await this.admissions.releaseAbandoned(user.id);
    return readCheck(this.database.orm, user, id, now);
  }
}
