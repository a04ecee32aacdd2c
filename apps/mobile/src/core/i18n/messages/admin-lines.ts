export const adminLineMessages = {
  'admin.chainage': 'Chainage',
  'admin.startChainage': 'Start chainage',
  'admin.endChainage': 'End chainage',

  'admin.line': 'Line',
  'admin.line.new': 'New line',
  'admin.line.edit': 'Edit line',
  'admin.line.select': 'Select a line',
  'admin.line.empty': 'No lines yet — create one',
  'admin.line.emptyHint':
    'Enter its name and chainage, then import the tables of the construction manual.',
  'admin.line.timeZone': 'Time zone',
  'admin.line.timeZoneHint':
    'Every time on this line uses it. Type a city to search.',
  'admin.line.tables': 'Tables',
  'admin.line.deactivated':
    'This line is deactivated. Edit it to reactivate it.',
  'admin.line.deactivation':
    'No user can be assigned to it. Its records are kept.',
  'admin.line.deletion':
    'Its alignment, stations, gradient segments and tunnels are deleted too. This cannot be undone.',

  'admin.setup.title': 'Still needed',
  'admin.setup.complete': 'This line is ready for trains.',
  'admin.setup.alignment': 'Import the alignment',
  'admin.setup.alignment.reason': 'Trains cannot be located without it',
  'admin.setup.stations': 'Add stations',
  'admin.setup.stations.reason': 'A running plan needs at least two',
  'admin.setup.dispatcher': 'Add a dispatcher',
  'admin.setup.dispatcher.reason': 'Nobody receives this line’s alarms',
  'admin.setup.driver': 'Add a driver',
  'admin.setup.driver.reason': 'Their terminal shares the position',
  'admin.setup.train': 'Add a train with a driver',
  'admin.setup.train.reason': 'No train can receive orders',
  'admin.setup.seal': 'Upload the seal',
  'admin.setup.seal.reason': 'Plans cannot be approved without it',

  'admin.table.add': 'Add row',
  'admin.table.import': 'Import file',
  'admin.table.export': 'Export CSV',
  'admin.table.clear': 'Delete all rows',
  'admin.table.emptyHint':
    'Import the table from a file, or add its rows one at a time.',
  'admin.table.rowMissing': 'This row no longer exists',
  'admin.table.deletion':
    'Diagrams and driver terminals change at once. Stored records are kept.',

  'admin.alignment': 'Alignment',
  'admin.alignment.count':
    '{count, plural, =0 {No points} one {# point} other {# points}}',
  'admin.alignment.empty': 'No alignment',
  'admin.alignment.row': 'Alignment point',
  'admin.alignment.new': 'New alignment point',
  'admin.alignment.import': 'Import alignment',
  'admin.alignment.fileGuide':
    'Choose the centreline as CSV, XLSX, GPX, KML or GeoJSON, in WGS84 degrees. Without a km column it is measured from the start of the line.',
  'admin.alignment.example':
    'lat,lon,km\n30.000000,104.000000,K0+000\n30.000036,104.001036,K0+100',
  'admin.alignment.plan':
    'The alignment seen from above, with north at the top',
  'admin.alignment.partial':
    'The alignment covers only {range}. Trains cannot be located on the rest of the line.',
  'admin.alignment.deletion':
    'No train on this line can be located until another alignment is imported.',
  'admin.alignment.lat': 'Latitude',
  'admin.alignment.latHint': 'WGS84 degrees. South is negative.',
  'admin.alignment.lon': 'Longitude',
  'admin.alignment.lonHint': 'WGS84 degrees. West is negative.',

  'admin.stations': 'Stations',
  'admin.stations.count':
    '{count, plural, =0 {No stations} one {# station} other {# stations}}',
  'admin.stations.empty': 'No stations',
  'admin.stations.row': 'Station',
  'admin.stations.new': 'New station',
  'admin.stations.import': 'Import stations',
  'admin.stations.fileGuide':
    'Choose a CSV or XLSX file with the name and chainage of each station.',
  'admin.stations.example': 'name,km\nEast Yard,K8+500\nMillbrook,14.000',

  'admin.gradients': 'Gradient segments',
  'admin.gradients.count':
    '{count, plural, =0 {No segments} one {# segment} other {# segments}}',
  'admin.gradients.empty': 'No gradient segments',
  'admin.gradients.row': 'Gradient segment',
  'admin.gradients.new': 'New gradient segment',
  'admin.gradients.import': 'Import gradients',
  'admin.gradients.fileGuide':
    'Choose a CSV or XLSX file with the start, end and gradient (‰) of each segment. A positive gradient rises as the chainage increases.',
  'admin.gradients.example':
    'from_km,to_km,permille\nK0+000,K11+000,4\nK11+000,K14+600,-12.5',
  'admin.gradients.permille': 'Gradient (‰)',
  'admin.gradients.permilleHint':
    'Positive rises in the up direction, as the chainage increases.',

  'admin.tunnels': 'Tunnels',
  'admin.tunnels.count':
    '{count, plural, =0 {No tunnels} one {# tunnel} other {# tunnels}}',
  'admin.tunnels.empty': 'No tunnels',
  'admin.tunnels.row': 'Tunnel',
  'admin.tunnels.new': 'New tunnel',
  'admin.tunnels.import': 'Import tunnels',
  'admin.tunnels.fileGuide':
    'Choose a CSV or XLSX file with the two portals of each tunnel. The name is optional.',
  'admin.tunnels.example':
    'from_km,to_km,name\nK15+300,K16+900,Pine Tunnel\n21.040,21.385,Ridge Tunnel',

  'admin.import.example': 'Example',
  'admin.import.limits':
    'Columns can be in any order, and others are ignored. Up to {sizeMb} MB and {rowCount, number} rows. Nothing changes until you confirm the preview.',
  'admin.import.template': 'Save a CSV template',
  'admin.import.chooseFile': 'Choose file',
  'admin.import.tooLarge': '{name} is larger than the limit of {sizeMb} MB.',
  'admin.import.checking': 'Checking the file',
  'admin.import.applying': 'Importing',
  'admin.import.uploading': '{fraction, number, percent} uploaded',
  'admin.import.reading': 'Reading the rows',
  'admin.import.choice': 'Part of the file to import',
  'admin.import.origin': 'The line starts at the',
  'admin.import.origin.first': 'First point',
  'admin.import.origin.last': 'Last point',
  'admin.import.originHint':
    'The file has no km column, so the chainage is measured from there.',
  'admin.import.errors':
    '{count, plural, one {# error} other {# errors}}. Correct the file and choose it again.',
  'admin.import.moreErrors':
    '{count, plural, one {# more error is} other {# more errors are}} not shown.',
  'admin.import.ready': '{rows} ready to import',
  'admin.import.replaces': 'This replaces the {rows} stored now.',
  'admin.import.rows': 'Rows read',
  'admin.import.sampledRows': 'A sample of {count, number} rows',
  'admin.import.apply': 'Import',
  'admin.import.done': 'Imported {rows}',
};
