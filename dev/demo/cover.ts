import type { DemoAgency } from './context';

export async function seedTimeOff(_agency: DemoAgency): Promise<void> {}
