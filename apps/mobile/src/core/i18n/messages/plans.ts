export const plansMessages = {
  'plans.new': 'New plan',
  'plans.empty': 'No plans',
  'plans.empty.unit': 'File a new plan, or choose another period or status.',
  'plans.empty.dispatcher':
    'Plans appear here as units submit them. Try another period or status.',
  'plans.noSelection': 'Select a plan',
  'plans.period': 'Period',
  'plans.period.upcoming': 'Upcoming',
  'plans.period.week': 'Week',
  'plans.period.day': 'Day',
  'plans.status': 'Status',
  'plans.status.all': 'All',
  'plans.status.draft': 'Draft',
  'plans.status.submitted': 'Submitted',
  'plans.status.approved': 'Approved',
  'plans.status.rejected': 'Rejected',
  'plans.status.cancelled': 'Cancelled',
  'plans.unacknowledged': 'Cancellation not acknowledged',
  'plans.unsent.hint': 'The dispatcher does not have this yet.',

  'plan.title': 'Plan',
  'plan.title.daily': 'Daily plan',
  'plan.title.weekly': 'Weekly plan',
  'plan.type': 'Type',
  'plan.type.daily': 'Daily',
  'plan.type.weekly': 'Weekly',
  'plan.start': 'Start',
  'plan.end': 'End',
  'plan.fromKm': 'Start chainage',
  'plan.toKm': 'End chainage',
  'plan.content': 'Work content',
  'plan.headcount': 'Headcount',
  'plan.machinery': 'Machinery',
  'plan.contact': 'Contact',
  'plan.none': 'None',
  'plan.call': 'Tap to call',
  'plan.rejectReason': 'Rejected: {reason}',
  'plan.ended': 'The end of this plan has passed, so it cannot be approved.',
  'plan.weeklyNotice':
    'A weekly plan is not an authority to enter the line. Each entry needs a daily plan.',
  'plan.order': 'Order {number}',
  'plan.order.void': 'Void',
  'plan.viewOrder': 'View order',
  'plan.copy': 'Copy to another day',
  'plan.copyWeekly': 'Copy to another week',
  'plan.addDaily': 'Add a daily plan',
  'plan.sendOrder': 'Send an order to trains',

  'plan.overlaps': 'Overlaps',
  'plan.overlaps.count':
    '{count, plural, =0 {No overlap} one {# overlap} other {# overlaps}} with approved plans or zones.',
  'plan.overlaps.unclearedSite':
    '{unitName} may still be on the line at {limits}.',
  'plan.overlaps.zone': 'Protection zone',

  'plan.approve': 'Approve',
  'plan.approve.title': 'Approve this plan?',
  'plan.approve.text': 'Order text',
  'plan.approve.hint':
    'Amend it now if needed. An issued order cannot be changed.',
  'plan.approve.confirm': 'Issue order',
  'plan.approve.done': 'Plan approved and order issued',
  'plan.reason': 'Reason',
  'plan.reject': 'Reject',
  'plan.reject.title': 'Reject this plan?',
  'plan.reject.message':
    'The unit sees your reason, and can edit and resubmit.',
  'plan.reject.confirm': 'Reject plan',
  'plan.cancel': 'Cancel plan',
  'plan.cancel.title': 'Cancel this plan?',
  'plan.cancel.message': 'A cancelled plan cannot be restored.',
  'plan.cancel.approvedMessage':
    'Its order becomes void and the unit is alerted. Work that has started stays protected until the line is reported clear.',
  'plan.cancel.confirm': 'Yes, cancel it',
  'plan.cancel.dismiss': 'Keep plan',

  'plan.cancellation.title': 'Plan cancelled. Its order is void.',
  'plan.cancellation.speech':
    'The dispatcher has cancelled your plan at {limits}.',
  'plan.cancellation.more': '{count} more',
  'plan.cancellation.acknowledge': 'Acknowledge cancellation',
  'plan.cancellation.pending':
    'The unit has not acknowledged the cancellation.',
  'plan.cancellation.acknowledged':
    'The unit acknowledged the cancellation on {time}.',

  'plan.history': 'History',
  'plan.history.drafted': 'Draft saved',
  'plan.history.edited': 'Edited',
  'plan.history.submitted': 'Sent for approval',
  'plan.history.approved': 'Approved, order issued',
  'plan.history.rejected': 'Plan rejected',
  'plan.history.cancelled': 'Plan cancelled',
  'plan.history.cancellation_acknowledged': 'Cancellation acknowledged',
  'plan.history.checked_in': 'Crew checked in',
  'plan.history.headcount_changed': 'Headcount changed',
  'plan.history.cleared': 'Line reported clear',

  'planForm.editTitle': 'Edit plan',
  'planForm.linkedWeekly': 'Linked weekly plan',
  'planForm.weeklyHint': 'Optional. It fills in the location and the work.',
  'planForm.duration':
    'Lasts {days, plural, =0 {} one {# day } other {# days }}{hours, plural, =0 {} other {# h }}{minutes, plural, =0 {} other {# min}}',
  'planForm.contactHint':
    'Name and phone. Only your unit and the dispatchers see it.',
  'planForm.saveDraft': 'Save draft',
  'planForm.submit': 'Submit',
  'planForm.invalid': 'Correct the marked fields.',
  'planForm.queued': 'Plan queued. It is sent when you are back online.',
  'planForm.submitted': 'Plan submitted',
  'planForm.draftSaved': 'Draft saved',

  'workSite.title': 'Work site',
  'workSite.phase.scheduled': 'Scheduled',
  'workSite.phase.awaiting_check_in': 'Not checked in',
  'workSite.phase.checked_in': 'Checked in',
  'workSite.phase.overrun': 'Overrun',
  'workSite.phase.ended': 'Ended',
  'workSite.planned':
    '{count, plural, one {# person} other {# people}} planned',
  'workSite.checkedIn':
    '{count, plural, one {# person} other {# people}} checked in at {time}',
  'workSite.overrun':
    'The planned end has passed. Trains are warned until the line is reported clear.',
  'workSite.cancelled.active':
    'The plan is cancelled. The crew must leave the line and report it clear.',
  'workSite.cancelled.scheduled':
    'The plan is cancelled. The crew must not enter the line.',
  'workSite.authorised': 'Authorised to enter: {trains}',
  'workSite.viewPlan': 'View plan',
  'workSite.radioReason': 'Who reported this, and how.',
  'workSite.offline':
    'No answer from the server, so this may not be recorded. Call the dispatcher.',
  'workSite.checkIn': 'Check in',
  'workSite.checkIn.count': 'People going on the line',
  'workSite.checkIn.message':
    'Trains are warned until the line is reported clear.',
  'workSite.checkIn.early':
    'The order is not valid until {time}. Checking in closes the work site to trains now.',
  'workSite.checkIn.confirm': 'Confirm check-in',
  'workSite.checkIn.done': 'Checked in',
  'workSite.recount': 'Change headcount',
  'workSite.recount.count': 'People on the line now',
  'workSite.recount.message': 'Only a dispatcher can lower the headcount.',
  'workSite.recount.confirm': 'Save headcount',
  'workSite.recount.done': 'Headcount changed',
  'workSite.lineClear': 'Line clear',
  'workSite.lineClear.count': 'People counted off the line',
  'workSite.lineClear.message':
    'Report this only when everyone and all machinery are off the line. Trains are then no longer warned.',
  'workSite.lineClear.noCheckIn':
    'Nobody checked in. Enter 0 if nobody is on the line.',
  'workSite.lineClear.confirm': 'Report line clear',
  'workSite.lineClear.done': 'Line reported clear',

  'today.empty': 'No work left today',
  'today.emptyMessage':
    'An approved daily plan appears here, ready for check-in.',
  'today.later': 'Coming up',
};
