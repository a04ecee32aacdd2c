export const hazardsMessages = {
  'hazard.title': 'Hazard',
  'hazard.titleAt': 'Hazard at {chainage}',
  'hazard.risk.label': 'Risk level',
  'hazard.risk.low': 'Low',
  'hazard.risk.medium': 'Medium',
  'hazard.risk.high': 'High',
  'hazard.risk.phrase.low': 'Low risk',
  'hazard.risk.phrase.medium': 'Medium risk',
  'hazard.risk.phrase.high': 'High risk',
  'hazard.state.open': 'Open',
  'hazard.state.unconfirmed': 'New zone',
  'hazard.state.zoned': 'Zoned',
  'hazard.state.closed': 'Closed',

  'hazard.list.filter': 'Status',
  'hazard.list.unresolved': 'Current',
  'hazard.list.closed': 'Closed',
  'hazard.list.empty': 'No hazards',
  'hazard.list.empty.unresolved':
    'Reports from inspectors appear here as they arrive.',
  'hazard.list.empty.closed': 'Hazards that you close stay on record here.',
  'hazard.list.noSelection': 'Select a hazard',
  'hazard.list.radioReport': 'Enter a radio report',
  'hazard.list.alarmHistory': 'Alarm history',
  'hazard.myReports.unavailable': 'Earlier reports not loaded',
  'hazard.myReports.empty':
    'What you report appears here, with what the dispatcher did about it.',

  'hazard.report.title': 'Report a hazard',
  'hazard.report.radioTitle': 'Radio report',
  'hazard.report.chainage': 'Chainage',
  'hazard.report.description': 'Description',
  'hazard.report.descriptionPlaceholder':
    'What is wrong, and does it foul the track?',
  'hazard.report.caller': 'Reported by (optional)',
  'hazard.report.callerPlaceholder': 'Name or train number',
  'hazard.report.protects': 'Protects {from} to {to} once sent.',
  'hazard.report.send': 'Send report',
  'hazard.report.queued':
    'Report queued. It is sent as soon as there is a connection.',
  'hazard.report.sent': 'Report sent',
  'hazard.report.sentWithZone': 'Report sent. Zone {range} is active.',
  'hazard.report.photosNotSaved':
    'The report is saved, but {count, plural, one {# photo} other {# photos}} could not be stored on this device.',
  'hazard.report.unsent':
    'Not sent. Trains have not been warned. Call the dispatcher.',
  'hazard.report.radioUnsent':
    'Not sent. Trains have not been warned. Warn them by radio.',

  'hazard.gps.use': 'Use my position',
  'hazard.gps.openSettings': 'Open Settings',
  'hazard.gps.located': 'From GPS, accurate to {accuracyM} m',
  'hazard.gps.moved':
    'This chainage is from {time}. You are now at {chainage}.',
  'hazard.gps.aged': 'From GPS at {time}, accurate to {accuracyM} m',
  'hazard.gps.searching': 'Waiting for GPS. You can type the chainage instead.',
  'hazard.gps.poor_accuracy':
    'Poor GPS accuracy. Move into the open, or type the chainage.',
  'hazard.gps.off_alignment':
    'Off the line. Move closer to the track, or type the chainage.',
  'hazard.gps.no_alignment':
    'This line is not surveyed yet, so type the chainage.',
  'hazard.gps.denied':
    'Position sharing is required to fill in the chainage. Allow location, or type it.',
  'hazard.gps.approximate':
    'Position sharing is required to fill in the chainage. Allow precise location, or type it.',
  'hazard.gps.services_off':
    'Position sharing is required to fill in the chainage. Turn on location, or type it.',

  'hazard.photos.label': 'Photos',
  'hazard.photos.count': '{count} of {maxCount}',
  'hazard.photos.camera': 'Take a photo',
  'hazard.photos.library': 'Choose photos',
  'hazard.photos.numbered': 'Photo {number}',
  'hazard.photos.position': 'Photo {number} of {count}',
  'hazard.photos.remove': 'Remove photo {number}',
  'hazard.photos.removeTitle': 'Remove this photo?',
  'hazard.photos.removeMessage': 'It will not be sent with the report.',
  'hazard.photos.removeConfirm': 'Remove',
  'hazard.photos.previous': 'Previous photo',
  'hazard.photos.next': 'Next photo',
  'hazard.photos.close': 'Close photo',
  'hazard.photos.denied':
    'The camera is not allowed, so photos are skipped. You can send the report without them.',
  'hazard.photos.unreadable': 'That photo could not be read. Try another one.',
  'hazard.photos.loadFailed': 'Not loaded',
  'hazard.photos.itemTitle': 'Photo {number} for {chainage}',
  'hazard.photos.unsent':
    '{count, plural, one {# photo} other {# photos}} not sent yet',

  'hazard.zone.title': 'Protection zone',
  'hazard.zone.label': 'Zone {range}',
  'hazard.zone.unconfirmed':
    'This zone is already in force. Check its bounds, then confirm it.',
  'hazard.zone.confirm': 'Confirm zone',
  'hazard.zone.adjust': 'Adjust bounds',
  'hazard.zone.adjustHint':
    'The zone must include {chainage}. New bounds apply at once.',
  'hazard.zone.from': 'From',
  'hazard.zone.to': 'To',
  'hazard.zone.saveBounds': 'Confirm bounds',
  'hazard.zone.writeOrder': 'Write order',

  'hazard.unwarned.title': 'Not yet warned',
  'hazard.unwarned.message':
    'These terminals have not received the zone. Radio the drivers, nearest first.',
  'hazard.unwarned.none': 'Every terminal has received this zone.',
  'hazard.unwarned.unknown':
    'Cannot check which terminals have received this zone.',
  'hazard.unwarned.distance': '{distance} away',
  'hazard.unwarned.inside': 'May be inside',
  'hazard.unwarned.noPosition': 'Position unknown',
  'hazard.unwarned.noDriver': 'No driver assigned',

  'hazard.raise.action': 'Raise to high',
  'hazard.raise.title': 'Raise the risk to high?',
  'hazard.raise.message':
    'This closes {range} ({track}) to trains at once, until you close the hazard.',
  'hazard.raise.confirm': 'Create zone',

  'hazard.close.action': 'Close hazard',
  'hazard.close.title': 'Close this hazard?',
  'hazard.close.message': 'A closed hazard cannot be reopened.',
  'hazard.close.zoneMessage':
    'This lifts the zone {range} and lets trains pass. It cannot be undone.',
  'hazard.close.note': 'Note (optional)',
  'hazard.close.notePlaceholder': 'What was done, and who checked it?',
  'hazard.close.confirm': 'Close it',
  'hazard.close.confirmLift': 'Lift zone',

  'hazard.history.title': 'History',
  'hazard.history.reported': 'Reported',
  'hazard.history.radio': 'By radio, entered by {name}',
  'hazard.history.received': 'Reached dispatch',
  'hazard.history.zoneCreated': 'Zone created',
  'hazard.history.raised':
    'Raised from {risk, select, low {low} other {medium}} risk',
  'hazard.history.zoneConfirmed': 'Zone confirmed',
  'hazard.history.closed': 'Hazard closed',
  'hazard.history.lifted': 'Closed, zone lifted',
};
