import type {
  ProtectionZone,
  Train,
  Tunnel,
  WorkSite,
} from '@railhead/contracts';
import {
  type AlarmOccurrence,
  formatChainage,
  formatChainageRange,
} from '@railhead/domain';

/** The records that an alarm can refer to. */
export interface AlarmRecords {
  readonly tunnels: readonly Tunnel[];
  readonly trains: readonly Train[];
  readonly zones: readonly ProtectionZone[];
  readonly workSites: readonly WorkSite[];
}

function getRecord<Item extends { readonly id: string }>(
  records: readonly Item[],
  id: string | null
): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new Error(`records has no item with id ${id}`);
  return record;
}

export function formatAlarmSummary(
  alarm: AlarmOccurrence,
  { trains, zones, workSites }: AlarmRecords
): string {
  const chainage = formatChainage(alarm.km);
  const getTrainCode = (id: string | null): string =>
    getRecord(trains, id).code;

  switch (alarm.kind) {
    case 'zone_entry': {
      const zone = getRecord(zones, alarm.zoneId);
      return `${getTrainCode(alarm.trainId)} entered protection zone ${formatChainageRange(zone)}`;
    }
    case 'work_site_entry': {
      const workSite = getRecord(workSites, alarm.workSiteId);
      return `${getTrainCode(alarm.trainId)} entered work site ${formatChainageRange(workSite)} of ${workSite.unitName}`;
    }
    case 'work_site_overrun': {
      const workSite = getRecord(workSites, alarm.workSiteId);
      return `${workSite.unitName} has not reported ${formatChainageRange(workSite)} clear`;
    }
    case 'train_proximity':
      return `${getTrainCode(alarm.trainId)} is closing on ${getTrainCode(alarm.otherTrainId)} near ${chainage}`;
    case 'tunnel_overdue':
      return `${getTrainCode(alarm.trainId)} is overdue in a tunnel, last known at ${chainage}`;
  }
}
