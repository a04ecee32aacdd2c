export interface HazardChanges {
  'hazard:changed': { readonly hazardId: string };
}
