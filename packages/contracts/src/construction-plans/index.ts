export interface PlanChanges {
  'plan:changed': { readonly planId: string };
}
