import type { DemoAgency } from './context';

export async function seedApprovedDocuments(
  _agency: DemoAgency,
): Promise<void> {}

export async function seedDocumentActivity(
  _agency: DemoAgency,
): Promise<void> {}
