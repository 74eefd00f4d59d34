import { IMPORT_KINDS, importEndpoints } from '@rotaloom/core/contract/imports';
import type { Feature } from '../../platform/feature';
import { defineRoute, defineStagedRoute } from '../../platform/http/route';
import { parseUpload, runImport } from './pipeline';
import { createSampleFile } from './samples';

export const importsFeature: Feature = {
  routes: [
    ...IMPORT_KINDS.map((kind) =>
      defineStagedRoute(
        importEndpoints[kind],
        async (readContext, { file, query, body }, runAction) => {
          const parsedFile = await parseUpload(
            readContext,
            kind,
            file.path,
            body,
          );
          return runAction((context) =>
            runImport(context, kind, parsedFile, { ...body, ...query }),
          );
        },
      ),
    ),
    defineRoute(importEndpoints.getSample, (context, { query }) =>
      createSampleFile(context, query.kind, query.format),
    ),
  ],
};
