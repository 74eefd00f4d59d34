import type { Area } from '../area';

export type DocumentsRoutes = {
  Documents: undefined;
  Compliance: undefined;
};

export const documentsArea: Area<DocumentsRoutes> = {};
