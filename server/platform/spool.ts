import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Duplex } from 'node:stream';

const MAX_READ_BYTES = 64 * 1024;

type StreamCallback = (error?: Error | null) => void;

/** The file is unlinked at once, so a killed process leaves none of its content behind. */
async function openAnonymousFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `rotaloom-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return file;
}

/** A pass-through stream that buffers in a temporary file, so its writer never waits for its reader. */
export class Spool extends Duplex {
  private readonly file = openAnonymousFile();
  private writtenBytes = 0;
  private readBytes = 0;
  private isComplete = false;
  private isReaderWaiting = false;

  override _construct(callback: StreamCallback): void {
    this.file.then(() => callback(), callback);
  }

  override _write(
    chunk: Buffer,
    _encoding: BufferEncoding,
    callback: StreamCallback,
  ): void {
    this.appendChunk(chunk).then(() => callback(), callback);
  }

  override _final(callback: StreamCallback): void {
    this.isComplete = true;
    this.resumeReader();
    callback();
  }

  override _read(): void {
    if (this.readBytes < this.writtenBytes)
      this.pushChunk().catch((error: Error) => this.destroy(error));
    else if (this.isComplete) this.push(null);
    else this.isReaderWaiting = true;
  }

  override _destroy(error: Error | null, callback: StreamCallback): void {
    this.file
      .then((file) => file.close())
      .then(() => callback(error), callback);
  }

  private async appendChunk(chunk: Buffer): Promise<void> {
    const file = await this.file;
    await file.appendFile(chunk);
    this.writtenBytes += chunk.length;
    this.resumeReader();
  }

  private async pushChunk(): Promise<void> {
    const file = await this.file;
    const length = Math.min(MAX_READ_BYTES, this.writtenBytes - this.readBytes);
    const { buffer, bytesRead } = await file.read({
      buffer: Buffer.allocUnsafe(length),
      position: this.readBytes,
    });
    this.readBytes += bytesRead;
    this.push(buffer.subarray(0, bytesRead));
  }

  private resumeReader(): void {
    if (!this.isReaderWaiting) return;
    this.isReaderWaiting = false;
    this._read();
  }
}
