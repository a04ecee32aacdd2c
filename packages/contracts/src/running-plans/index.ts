export interface RunningPlanChanges {
  'running-plan:changed': { readonly runningPlanId: string };
}
