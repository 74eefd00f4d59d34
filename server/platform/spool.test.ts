import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Spool } from './spool';

const chunks = Array.from({ length: 30 }, () => randomBytes(50_000));

test('the writer finishes before anything is read, and no byte is lost', async () => {
  const spool = new Spool();
  await pipeline(chunks, spool);
  expect((await buffer(spool)).equals(Buffer.concat(chunks))).toBe(true);
});

test('a reader that keeps up with the writer gets every byte', async () => {
  const spool = new Spool();
  const [bytes] = await Promise.all([buffer(spool), pipeline(chunks, spool)]);
  expect(bytes.equals(Buffer.concat(chunks))).toBe(true);
});

test('the first bytes can be read before the writer finishes', async () => {
  const spool = new Spool();
  onTestFinished(() => void spool.destroy());
  spool.write('header');
  expect(String(await once(spool, 'data'))).toBe('header');
});

test('a missing temporary directory fails the stream', async () => {
  vi.stubEnv('TMPDIR', '/missing-directory');
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(buffer(new Spool())).rejects.toThrow('ENOENT');
});
