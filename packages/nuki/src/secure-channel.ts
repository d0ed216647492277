import { bytesToHex } from '@noble/ciphers/utils.js';
import type { BleConnection } from './ble-transport';
import {
  type Authorization,
  decryptFrame,
  encryptFrame,
  type Message,
  NONCE_BYTES,
  parseUnencryptedError,
} from './frame';
import { FrameAssembler } from './frame-assembler';
import { createErrorFromReport, NearbyLockError } from './nearby-lock-error';
import { CommandId, GENERAL_DATA_UUID, KEYTURNER_SERVICE_UUID, USER_DATA_UUID } from './protocol';

export interface ChannelOptions {
  authorization: Authorization;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Nonces, in hex, of the frames already exchanged. The channel adds to the set. */
  seenNonces: Set<string>;
}

/** Exchanges encrypted messages over one connection. The first failure ends the channel. */
export class SecureChannel {
  private readonly assembler = new FrameAssembler();
  private readonly inbox: Message[] = [];
  private readonly failurePromise: Promise<Error>;
  private resolveFailure: (error: Error) => void = () => {};
  private notifyReceiver: () => void = () => {};
  private hasFailed = false;

  constructor(
    private readonly connection: BleConnection,
    private readonly options: ChannelOptions,
  ) {
    this.failurePromise = new Promise((resolve) => {
      this.resolveFailure = resolve;
    });
    connection.monitorCharacteristic(
      KEYTURNER_SERVICE_UUID,
      USER_DATA_UUID,
      (bytes) => this.handleFragment(bytes),
      (error) => this.failChannel(error),
    );
    // The exchange works without GDIO, and USDIO reports a disconnection, so its errors are ignored.
    connection.monitorCharacteristic(
      KEYTURNER_SERVICE_UUID,
      GENERAL_DATA_UUID,
      (bytes) => this.handleUnencryptedError(bytes),
      () => {},
    );
  }

  async sendMessage(message: Message): Promise<void> {
    const nonce = this.options.getRandomBytes(NONCE_BYTES);
    this.options.seenNonces.add(bytesToHex(nonce));
    const frame = encryptFrame(this.options.authorization, message, nonce);
    await this.rejectOnFailure(
      this.connection.writeCharacteristic(KEYTURNER_SERVICE_UUID, USER_DATA_UUID, frame),
    );
  }

  /** Rejects when the next message is an error report. */
  async receiveMessage(): Promise<Message> {
    let message = this.inbox.shift();
    while (!message) {
      await this.rejectOnFailure(
        new Promise((resolve) => {
          this.notifyReceiver = resolve;
        }),
      );
      message = this.inbox.shift();
    }
    if (message.commandId === CommandId.errorReport)
      throw createErrorFromReport(message.payload[0]);
    return message;
  }

  failChannel(error: Error): void {
    this.hasFailed = true;
    this.resolveFailure(error);
  }

  private async rejectOnFailure(operation: Promise<void>): Promise<void> {
    const error = await Promise.race([operation, this.failurePromise]);
    if (error) throw error;
  }

  private handleUnencryptedError(bytes: Uint8Array): void {
    const errorCode = parseUnencryptedError(bytes);
    if (errorCode === null) return;

    const { failure, message } = createErrorFromReport(errorCode);
    // Anyone can send this form, so it must not make the app show the bolt as blocked.
    this.failChannel(new NearbyLockError(failure === 'jammed' ? 'lock_error' : failure, message));
  }

  private handleFragment(fragment: Uint8Array): void {
    this.handleUnencryptedError(fragment);
    if (this.hasFailed) return;
    try {
      for (const frame of this.assembler.appendFragment(fragment)) this.handleFrame(frame);
    } catch (error) {
      if (!(error instanceof NearbyLockError)) throw error;
      this.failChannel(error);
    }
  }

  private handleFrame(frame: Uint8Array): void {
    const message = decryptFrame(this.options.authorization, frame);
    const nonce = bytesToHex(frame.subarray(0, NONCE_BYTES));
    if (this.options.seenNonces.has(nonce)) {
      throw new NearbyLockError('invalid_response', `The frame with nonce ${nonce} is a replay`);
    }
    this.options.seenNonces.add(nonce);
    this.inbox.push(message);
    this.notifyReceiver();
  }
}
