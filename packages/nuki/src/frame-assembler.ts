import { concatBytes } from '@noble/ciphers/utils.js';
import { readFrameLength } from './frame';

/** Reassembles frames, which a lock sends whole or in 20-byte fragments. */
export class FrameAssembler {
  private buffer: Uint8Array = new Uint8Array();

  /** Returns the frames that `fragment` completes. */
  appendFragment(fragment: Uint8Array): Uint8Array[] {
    this.buffer = concatBytes(this.buffer, fragment);
    const frames: Uint8Array[] = [];
    let frameLength = readFrameLength(this.buffer);
    while (frameLength !== null && frameLength <= this.buffer.length) {
      frames.push(this.buffer.slice(0, frameLength));
      this.buffer = this.buffer.slice(frameLength);
      frameLength = readFrameLength(this.buffer);
    }
    return frames;
  }
}
