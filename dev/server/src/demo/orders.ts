import type { DemoContext } from './demo-context.ts';

export async function seedOrders(_context: DemoContext): Promise<void> {}
