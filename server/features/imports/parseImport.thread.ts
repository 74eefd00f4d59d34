import { readFile } from 'node:fs/promises';
import type {
  ImportKind,
  ImportOptions,
} from '@rotaloom/core/contract/imports';
import { serveThread } from '../../platform/threads';
import { createFieldSets } from './fieldSets';
import type { ExpiryType } from './members/fields';
import { parseFile } from './parsing/parseFile';

export interface ParseRequest {
  kind: ImportKind;
  filePath: string;
  options: ImportOptions;
  complianceTypes: ExpiryType[];
}

await serveThread(
  async ({ kind, filePath, options, complianceTypes }: ParseRequest) =>
    parseFile(
      await readFile(filePath),
      createFieldSets(complianceTypes)[kind],
      options,
    ),
);
