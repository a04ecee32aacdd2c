import { adminLineMessages } from './admin-lines';

export const adminMessages = {
  ...adminLineMessages,

  'admin.name': 'Name',
  'admin.optional': 'Optional',
  'admin.saved': 'Saved',
  'admin.deactivated': 'Deactivated',
  'admin.fileUnreadable': 'The file could not be opened. Choose it again.',
  'admin.delete': 'Delete',
  'admin.delete.title': 'Delete {name}?',
  'admin.deactivate': 'Deactivate',
  'admin.deactivate.title': 'Deactivate {name}?',
  'admin.reactivate': 'Reactivate',
  'admin.reactivate.title': 'Reactivate {name}?',
  'admin.reactivate.message': 'This takes effect at once.',

  'admin.user': 'User',
  'admin.user.new': 'New user',
  'admin.user.select': 'Select a user',
  'admin.user.empty': 'No matching users',
  'admin.user.emptyHint': 'Change the search or the role, or add a user.',
  'admin.user.search': 'Name or email address',
  'admin.user.allRoles': 'All',
  'admin.user.unassigned': 'Awaiting assignment',
  'admin.user.email': 'Email address',
  'admin.user.emailHint': 'They sign in with a code sent to this address.',
  'admin.user.emailChangeHint': 'Changing it signs them out on every device.',
  'admin.user.role': 'Role',
  'admin.user.roleHint.none': 'Can sign in, but sees nothing.',
  'admin.user.roleHint.dispatcher':
    'Watches trains, approves plans and issues orders.',
  'admin.user.roleHint.unit': 'Submits plans and reports work sites clear.',
  'admin.user.roleHint.inspector': 'Reports hazards on the line.',
  'admin.user.roleHint.driver':
    'Shares a train’s position and confirms orders. Give them a train under Trains.',
  'admin.user.roleHint.admin': 'Manages every line, user, unit and train.',
  'admin.user.unit': 'Unit',
  'admin.user.deactivation':
    'They are signed out at once, and a driver loses their train. Their records are kept.',

  'admin.unit.new': 'New unit',
  'admin.unit.select': 'Select a unit',
  'admin.unit.empty': 'No units',
  'admin.unit.emptyHint':
    'Add each contractor or team that submits construction plans.',
  'admin.unit.nameHint': 'Printed on the unit’s construction orders.',
  'admin.unit.deactivation':
    'No user can be assigned to it. Its plans and orders are kept.',

  'admin.train': 'Train',
  'admin.train.new': 'New train',
  'admin.train.select': 'Select a train',
  'admin.train.empty': 'No trains',
  'admin.train.emptyHint': 'Add each locomotive and give it a driver.',
  'admin.train.code': 'Train number',
  'admin.train.codeHint': 'Shown on the diagram and in orders, such as 57001.',
  'admin.train.lineRequired': 'Choose the line that this train runs on.',
  'admin.train.noDriver': 'No driver',
  'admin.train.driverHint':
    'Lists the drivers of this line who have no other train. Change drivers only while the train stands: the previous driver’s terminal stops at once.',
  'admin.train.deactivation':
    'It loses its driver and can receive no orders. Its records are kept.',

  'admin.seal.image': 'Seal image',
  'admin.seal.empty': 'No seal yet',
  'admin.seal.emptyHint':
    'Plans cannot be approved without a seal. A PNG with a transparent background prints best.',
  'admin.seal.upload': 'Upload seal',
  'admin.seal.replace': 'Replace seal',
  'admin.seal.confirm': 'Use this seal',
  'admin.seal.unsaved':
    'Not saved yet. New orders on every line will carry this seal.',
  'admin.seal.uploadedAt': 'In use since',
  'admin.seal.uploadedBy': 'Uploaded by',
  'admin.seal.history':
    'New orders on every line carry this seal. An issued order keeps the seal that it was issued with.',
};
