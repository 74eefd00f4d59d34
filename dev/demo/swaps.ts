import type { DemoAgency } from './context';

export async function seedSwaps(_agency: DemoAgency): Promise<void> {}
