import {noop, sortBy} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import {getRefusalReason, Refusal} from '../../../domain/calls/refusal';
import {getMediaFileName} from '../../../domain/media/mediaKey';
import {SECOND_MS} from '../../../domain/time/duration';
import type {DeviceStorage} from '../../shared/ports/deviceStorage';
import type {Services} from '../../shared/ports/services';
import {uploadMedia} from '../media/uploadMedia';
import {type Attachment, type Draft, draftSchema, removeAttachment} from './draft';
import {StoredMap} from './storedMap';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

const unsentMessageSchema = draftSchema.extend({
  clientId: z.string(),
  conversationId: z.string(),
  sequence: z.number(),
  /** The reason code of the last attempt. Null while the message is waiting or in flight. */
  failureReason: z.string().nullable(),
});

export type UnsentMessage = z.output<typeof unsentMessageSchema>;

/** One member's unsent messages, by client id. */
export const createUnsentMap = (
  storage: DeviceStorage,
  memberId: string,
): StoredMap<UnsentMessage> =>
  new StoredMap(storage, `unsent/v1/${memberId}/`, unsentMessageSchema);

/** False for a message that is shown as "not sent". */
export const isBeingSent = (message: UnsentMessage, isOnline: boolean): boolean =>
  isOnline && message.failureReason === null;

type QueueServices = Pick<Services, 'storage' | 'connectivity' | 'attachmentFiles' | 'mediaStore'>;

/** One member's unsent messages. They outlast a restart and a sign-out, and are sent in order. */
export class MessageQueue {
  readonly unsent: StoredMap<UnsentMessage>;
  private isRunning = false;
  private isDraining = false;

  constructor(
    private readonly services: QueueServices,
    memberId: string,
    /** Must be idempotent per `clientId`, and reject after a timeout. */
    private readonly writeMessage: (message: UnsentMessage) => Promise<void>,
  ) {
    this.unsent = createUnsentMap(services.storage, memberId);
  }

  /** Returns a function that stops sending. */
  start(): () => void {
    this.isRunning = true;
    const retry = () => this.retryAfterNetworkFailure();
    const unsubscribe = this.services.connectivity.subscribe(retry);
    const timer = setInterval(retry, RETRY_INTERVAL_MS);
    this.unsent.load().then(retry, noop);
    return () => {
      this.isRunning = false;
      unsubscribe();
      clearInterval(timer);
    };
  }

  /** Rejects if the message could not be stored. It is then still sent while the app runs. */
  async enqueue(conversationId: string, draft: Draft): Promise<void> {
    const clientId = createUuid();
    const sequence = (this.listMessages().at(-1)?.sequence ?? 0) + 1;
    const message = {...draft, clientId, conversationId, sequence, failureReason: null};
    try {
      await this.unsent.set(clientId, message);
    } catch {
      throw new Refusal('unavailable', 'messageNotStored');
    } finally {
      this.retryAfterNetworkFailure();
    }
  }

  retryMessage(clientId: string): void {
    this.setFailureReason(clientId, null);
    this.retryAfterNetworkFailure();
  }

  async removeMessage({clientId, attachment}: UnsentMessage): Promise<void> {
    await this.unsent.remove(clientId);
    await removeAttachment(this.services.attachmentFiles, attachment);
  }

  private listMessages(): UnsentMessage[] {
    return sortBy(Object.values(this.unsent.values.get()), ['sequence']);
  }

  private findNextMessage(): UnsentMessage | undefined {
    const canSend = this.isRunning && this.services.connectivity.isOnline();
    return canSend ? this.listMessages().find(({failureReason}) => !failureReason) : undefined;
  }

  private retryAfterNetworkFailure(): void {
    this.replaceFailureReason('network', null);
    this.drain();
  }

  private async drain(): Promise<void> {
    if (this.isDraining) {
      return;
    }
    this.isDraining = true;
    for (let message = this.findNextMessage(); message; message = this.findNextMessage()) {
      try {
        await this.sendMessage(message);
      } catch (error) {
        this.recordFailure(message, getRefusalReason(error));
      }
    }
    this.isDraining = false;
  }

  /** After a stop, it leaves the remaining steps to the member's next queue. */
  private async sendMessage(message: UnsentMessage): Promise<void> {
    if (message.attachment) {
      await this.uploadAttachment(message.attachment);
    }
    if (this.isRunning && this.unsent.get(message.clientId)) {
      await this.writeMessage(message);
    }
    if (this.isRunning) {
      await this.removeMessage(message);
    }
  }

  private async uploadAttachment({key, mime}: Attachment): Promise<void> {
    const bytes = await this.services.attachmentFiles.read(getMediaFileName(key)).catch(() => {
      throw new Refusal('failed-precondition', 'mediaUnreadable');
    });
    await uploadMedia(this.services.mediaStore, {key, mime, bytes});
  }

  private recordFailure({clientId}: UnsentMessage, reason: string): void {
    if (reason === 'network') {
      // The later messages wait too, so that none overtakes this one.
      this.replaceFailureReason(null, reason);
    } else {
      this.setFailureReason(clientId, reason);
    }
  }

  private replaceFailureReason(oldReason: string | null, newReason: string | null): void {
    this.listMessages()
      .filter(({failureReason}) => failureReason === oldReason)
      .forEach(({clientId}) => this.setFailureReason(clientId, newReason));
  }

  private setFailureReason(clientId: string, failureReason: string | null): void {
    const message = this.unsent.get(clientId);
    if (message && this.isRunning) {
      this.unsent.set(clientId, {...message, failureReason}).catch(noop);
    }
  }
}
