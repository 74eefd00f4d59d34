import type { DemoAgency } from './context';

export async function seedRotas(_agency: DemoAgency): Promise<void> {}
