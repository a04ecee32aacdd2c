export const terminalMessages = {
  'terminal.noTrain': 'No train assigned',
  'terminal.noTrainHint':
    'Ask an administrator to assign you to a train. Until then your position is not shared, and you get no orders or warnings.',
  'terminal.offline': 'Offline — orders may be delayed',
  'terminal.cacheAge': 'Zones and work sites were last updated {age} ago.',
  'terminal.soundTest': 'Test sound',
  'terminal.soundTestSpeech':
    'Sound test. Orders and alarms play at this volume.',
  'terminal.soundTestHint': 'Heard nothing? Turn up the media volume.',

  'terminal.chainage': 'Chainage',
  'terminal.lastKnown': 'Last known {time}',
  'terminal.speed': 'Speed',
  'terminal.speedUnit': 'km/h',
  'terminal.direction': 'Direction',
  'terminal.towards': 'To {station}',
  'terminal.gradient': 'Gradient',
  'terminal.climbing': 'Gradient, rising',
  'terminal.descending': 'Gradient, falling',
  'terminal.gradientUnit': '‰',
  'terminal.unknownValue': '—',
  'terminal.unknownValueLabel': 'not known',
  'terminal.strip': 'The line around your train',

  'terminal.gps.accuracy': 'GPS {accuracyM} m',
  'terminal.gps.none': 'No GPS',
  'terminal.gps.tunnel': 'In a tunnel',
  'terminal.openSettings': 'Open Settings',

  'terminal.gps.searching.title': 'Searching for GPS',
  'terminal.gps.searching.remedy':
    'Warnings need your position. Give the receiver a clear view of the sky.',
  'terminal.gps.no_signal.title': 'No signal',
  'terminal.gps.no_signal.remedy':
    'Check the receiver and its cable. Give the dispatcher your position by radio.',
  'terminal.gps.poor_accuracy.title': 'Poor GPS accuracy',
  'terminal.gps.poor_accuracy.remedy':
    'Your position needs an accuracy of {maxAccuracyM} m. Move the receiver to a window or the cab roof.',
  'terminal.gps.off_alignment.title': 'Off the line',
  'terminal.gps.off_alignment.remedy':
    'You are over {maxOffsetM} m from the surveyed line. If the train is on it, tell the dispatcher.',
  'terminal.gps.unsurveyed.title': 'This line is not surveyed yet',
  'terminal.gps.unsurveyed.remedy':
    'There are no positions or warnings until an administrator imports the alignment. Work by radio.',
  'terminal.gps.denied.title': 'Position sharing is required',
  'terminal.gps.denied.remedy':
    'Nobody can see this train, and you get no warnings. Allow Railhead to use your location.',
  'terminal.gps.approximate.title': 'Precise location is required',
  'terminal.gps.approximate.remedy':
    'An approximate location cannot place this train on the line. Turn on precise location for Railhead.',
  'terminal.gps.services_off.title': 'Position sharing is required',
  'terminal.gps.services_off.remedy':
    'Location is turned off on this device. Turn it on, then try again.',
  'terminal.gps.failed.title': 'Position sharing did not start',
  'terminal.gps.failed.remedy':
    'Nobody can see this train, and you get no warnings.',

  'terminal.clockSkew.title': 'This device’s clock is wrong',
  'terminal.clockSkew.remedy':
    'It is off by {skew}, so the dispatcher may not see your live position. Set the date and time to automatic.',
  'terminal.paused.title': 'Orders and warnings are paused',
  'terminal.paused.remedy':
    'This device is not sharing its position. Open Railhead to continue.',
  'terminal.storageFailure.title': 'Positions cannot be saved',
  'terminal.storageFailure.remedy':
    'Free some storage on this device, or the record of this run will have a gap.',
};
