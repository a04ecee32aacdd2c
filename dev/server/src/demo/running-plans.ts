import type { DemoContext } from './demo-context.ts';

export async function seedRunningPlans(_context: DemoContext): Promise<void> {}
