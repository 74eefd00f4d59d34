import type { DemoAgency } from './context';

export async function seedRates(_agency: DemoAgency): Promise<void> {}

export async function seedTimesheets(_agency: DemoAgency): Promise<void> {}
