export const alarmsMessages = {
  'alarm.kind.zone_entry': 'Protection zone entered',
  'alarm.kind.work_site_entry': 'Work site entered',
  'alarm.kind.work_site_overrun': 'Work site overrun',
  'alarm.kind.train_proximity': 'Trains closing',
  'alarm.kind.tunnel_overdue': 'Overdue in tunnel',

  'alert.acknowledge': 'Acknowledge',
  'alert.showMore': '{count} more',
  'alert.showFewer': 'Show fewer',
  'alert.stop': 'STOP',
  'alert.stopSpeech': 'Stop. {title}. Call the dispatcher.',
  'alert.distanceSpeech': '{title}, {distance}.',
  'alert.lastKnown': 'Last known at {chainage}',
  'alert.closingSpeed': 'closing at {speed}',

  'driverAlert.zone.ahead': 'Protection zone ahead',
  'driverAlert.zone.nearby': 'Protection zone nearby',
  'driverAlert.zone.inTunnel': 'Protection zone in this tunnel',
  'driverAlert.work_site.ahead': 'Work site ahead',
  'driverAlert.work_site.nearby': 'Work site nearby',
  'driverAlert.work_site.inTunnel': 'Work site in this tunnel',
  'driverAlert.authorised': 'Work site: entry authorised',
  'driverAlert.trainClosing': 'Closing on train {code}',
  'driverAlert.trainEstimated': 'Train {code} may be close',
  'driverAlert.unassigned': 'You no longer drive {code}',
  'driverAlert.unassignedDetail':
    'This terminal gives no orders or warnings. If the train is moving, call the dispatcher.',
  'driverAlert.reassignedDetail':
    'This terminal now belongs to {code}. If you are not on it, call the dispatcher.',
  'driverAlert.callDispatcher': 'Call the dispatcher.',

  'crewAlert.passing': 'Train at the work site',
  'crewAlert.approaching': 'Train approaching',
  'crewAlert.arrival': 'arrives in {duration}',
  'crewAlert.passingSpeech': 'Train at the work site, {track}. Stand clear.',
  'crewAlert.approachingSpeech':
    'Train approaching, {track}, {distance}. Stand clear.',
  'crewAlert.unknown': 'Train position unknown',
  'crewAlert.unknownDetail':
    'Train {code} could be within 2 km. Rely on your lookout.',
  'crewAlert.disconnected': 'Train positions unknown',
  'crewAlert.disconnectedDetail': 'No connection. Rely on your lookout.',
  'crewAlert.background': 'Train warnings are paused',
  'crewAlert.backgroundDetail':
    'Open Railhead again, and rely on your lookout.',
  'crewAlert.overrunDetail':
    'Your time has ended. Report the line clear or call the dispatcher.',
  'crewAlert.track.up': 'up track',
  'crewAlert.track.down': 'down track',
  'crewAlert.track.both': 'either track',

  'crewStatus.noTrain': 'No train approaching within\u00a02\u00a0km',
  'crewStatus.standing': 'Train standing nearby',
  'crewStatus.distance': '{distance} away',
  'crewStatus.advice':
    'Keep this app open and the volume up. It does not replace your lookout.',

  'dispatcherAlert.alarmTime': 'Alarm at {time}',
  'dispatcherAlert.orderOverdue': 'Order not confirmed',
  'dispatcherAlert.orderOverdueSpeech': 'Order not confirmed by {codes}.',
  'dispatcherAlert.outage': 'Alarms are not reaching you',
  'dispatcherAlert.outageDetail': 'No connection. Work by radio.',
  'dispatcherAlert.newZone': 'New protection zone',
  'dispatcherAlert.closing': '{code} and {otherCode} are closing',
  'dispatcherAlert.closingEstimated': '{code} and {otherCode} may be closing',
  'dispatcherAlert.workSite': '{code} is approaching a work site',

  'alarmHistory.title': 'Alarm history',
  'alarmHistory.filter': 'Alarm type',
  'alarmHistory.all': 'All',
  'alarmHistory.empty': 'No alarms',
  'alarmHistory.emptyMessage':
    'Each alarm is kept here, with who acknowledged it and when.',
  'alarmHistory.unacknowledged': 'Not acknowledged',
  'alarmHistory.acknowledged': 'Acknowledged by {name}, {time}',
  'alarmHistory.reportedLate': 'reported {duration} later',
};
