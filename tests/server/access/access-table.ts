import { createHazardInput } from '../../support/test-hazard.ts';
import { createPlanInput } from '../../support/test-plans.ts';
import { createTripInput } from '../../support/test-trips.ts';
import { createFileForm, LINE_ROLES, TEST_IMAGE } from './access-scenario.ts';

const ADMIN = ['admin'];
const DISPATCHER = ['dispatcher'];
const DRIVER = ['driver'];
const UNIT = ['unit'];
const PLAN_ROLES = ['dispatcher', 'unit'];
const HAZARD_ROLES = ['dispatcher', 'inspector'];
const ORDER_ROLES = ['dispatcher', 'unit', 'driver'];
const DIAGRAM_ROLES = ['dispatcher', 'inspector', 'driver'];
const ANY_ROLE = [...LINE_ROLES, 'admin'];
const SIGNED_IN = [...ANY_ROLE, 'noRole'];
export const ALL_CALLERS = [...SIGNED_IN, 'noToken'];

const createHeadcountReport = () => ({ headcount: 14, reason: 'By radio' });

/**
 * Rows of `[route, admitted callers, createBody?]`. A placeholder names a real
 * record. A route that users of a line can call has a valid body, so that
 * validation does not hide a missing line condition.
 */
export const ROUTE_ACCESS = [
  ['GET /health', ALL_CALLERS],
  ['GET /.well-known/apple-app-site-association', ALL_CALLERS],
  ['GET /.well-known/assetlinks.json', ALL_CALLERS],
  ['GET /order-verifications/{token}', ALL_CALLERS],
  ['POST /auth/codes', ALL_CALLERS],
  ['POST /auth/sessions', ALL_CALLERS],
  ['POST /auth/passkeys/options', ALL_CALLERS],
  ['POST /auth/passkeys/sessions', ALL_CALLERS],

  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN],
  ['GET /me/contact', SIGNED_IN],
  ['PUT /me/contact', SIGNED_IN],
  ['GET /me/passkeys', SIGNED_IN],
  ['POST /me/passkeys', SIGNED_IN],
  ['POST /me/passkeys/options', SIGNED_IN],
  ['DELETE /me/passkeys/{passkey}', SIGNED_IN],

  ['GET /users', ADMIN],
  ['POST /users', ADMIN],
  ['GET /users/{user}', ADMIN],
  ['PATCH /users/{user}', ADMIN],
  ['GET /users/{user}/contact', DISPATCHER],
  ['GET /units', ['dispatcher', 'admin']],
  ['POST /units', ADMIN],
  ['GET /units/{unit}', ADMIN],
  ['PATCH /units/{unit}', ADMIN],
  ['GET /seal', ADMIN],
  ['PUT /seal', ADMIN],

  ['GET /lines', ANY_ROLE],
  ['POST /lines', ADMIN],
  ['GET /lines/{line}', ANY_ROLE],
  ['PATCH /lines/{line}', ADMIN],
  ['DELETE /lines/{line}', ADMIN],
  ['GET /lines/{line}/snapshot', ANY_ROLE],
  ['GET /lines/{line}/summary', ADMIN],
  ['POST /lines/{line}/tables/{table}', ADMIN],
  ['DELETE /lines/{line}/tables/{table}', ADMIN],
  ['PUT /lines/{line}/tables/{table}/{tunnel}', ADMIN],
  ['DELETE /lines/{line}/tables/{table}/{tunnel}', ADMIN],
  ['POST /lines/{line}/imports/{table}', ADMIN],
  ['POST /lines/{line}/imports/{table}/preview', ADMIN],
  ['GET /lines/{line}/exports/{table}', ADMIN],

  ['GET /trains', [...DIAGRAM_ROLES, 'admin']],
  ['GET /trains?lineId={line}', [...DIAGRAM_ROLES, 'admin']],
  ['POST /trains', ADMIN],
  ['GET /trains/{train}', [...DIAGRAM_ROLES, 'admin']],
  ['PATCH /trains/{train}', ADMIN],
  ['PATCH /trains/{train}/settings', DISPATCHER, () => ({ track: 'up' })],
  ['POST /trains/{train}/take-off-line', DISPATCHER],
  ['GET /trains/{train}/fixes', [...DIAGRAM_ROLES, 'admin']],
  [
    'POST /fixes',
    DRIVER,
    ({ ids, fix }) => ({ trainId: ids.train, fixes: [fix] }),
  ],

  ['GET /orders', ORDER_ROLES],
  ['GET /orders?trainId={train}', ORDER_ROLES],
  [
    'POST /orders',
    DISPATCHER,
    ({ ids }) => ({ trainIds: [ids.train], text: 'Stop.' }),
  ],
  ['GET /orders/{order}', ORDER_ROLES],
  ['GET /orders/{order}/document', ORDER_ROLES],
  ['POST /orders/{order}/acknowledge-overdue', DISPATCHER],
  [
    'POST /receipts',
    DRIVER,
    ({ ids }) => ({
      orderId: ids.order,
      trainId: ids.train,
      status: 'confirmed',
    }),
  ],
  ['GET /event-log?trainId={train}', DISPATCHER],
  ['GET /event-log/export', DISPATCHER],

  ['GET /plans', PLAN_ROLES],
  ['POST /plans', UNIT, ({ ids }) => createPlanInput({ id: ids.plan })],
  ['GET /plans/pending-count', DISPATCHER],
  ['GET /plans/unacknowledged-cancellations', PLAN_ROLES],
  ['GET /plans/{plan}', PLAN_ROLES],
  ['PATCH /plans/{plan}', UNIT],
  ['GET /plans/{plan}/overlaps', DISPATCHER],
  ['GET /plans/{plan}/conflicts', DISPATCHER],
  ['POST /plans/{plan}/reject', DISPATCHER, () => ({ reason: 'Too long' })],
  ['POST /plans/{plan}/cancel', PLAN_ROLES],
  ['POST /plans/{plan}/approve', DISPATCHER],
  ['POST /plans/{workSite}/acknowledge-cancellation', UNIT],
  ['GET /plan-occupancies?date={date}', DIAGRAM_ROLES],
  ['GET /work-sites/{workSite}', PLAN_ROLES],
  ['POST /work-sites/{workSite}/check-in', PLAN_ROLES, createHeadcountReport],
  ['POST /work-sites/{workSite}/line-clear', PLAN_ROLES, createHeadcountReport],

  ['GET /hazards', HAZARD_ROLES],
  [
    'POST /hazards',
    HAZARD_ROLES,
    ({ ids }) => createHazardInput({ id: ids.hazard }),
  ],
  ['GET /hazards/{hazard}', HAZARD_ROLES],
  ['GET /hazards/{hazard}/unwarned-trains', DISPATCHER],
  ['POST /hazards/{hazard}/raise-risk', DISPATCHER],
  ['POST /hazards/{hazard}/confirm-zone', DISPATCHER],
  ['POST /hazards/{hazard}/close', DISPATCHER],
  [
    'PUT /hazards/{hazard}/photos/{photo}',
    ['inspector'], // Only the reporter of the hazard.
    () => createFileForm(TEST_IMAGE),
  ],
  ['GET /hazards/{hazard}/photos/{photo}', HAZARD_ROLES],
  ['GET /alarms', DISPATCHER],
  ['POST /alarms/{alarm}/acknowledge', DISPATCHER],

  ['GET /running-plans', DIAGRAM_ROLES],
  ['GET /running-plans?trainId={train}', DIAGRAM_ROLES],
  ['POST /running-plans', DISPATCHER, (records) => createTripInput(records)],
  ['GET /running-plans/timetable.csv?date={date}', DISPATCHER],
  ['GET /running-plans/{trip}', DISPATCHER],
  ['PATCH /running-plans/{trip}', DISPATCHER],
  ['DELETE /running-plans/{trip}', DISPATCHER],
  ['GET /running-plans/{trip}/versions', DISPATCHER],
  ['GET /running-plans/{trip}/conflicts', DISPATCHER],
  ['GET /running-plans/{trip}/conflict-resolution', DISPATCHER],
  [
    'POST /running-plans/{trip}/conflict-resolution',
    DISPATCHER,
    () => ({ delayMinutes: 5 }),
  ],
  ['GET /conflicts?date={date}', DISPATCHER],
  ['GET /compliance?trainId={train}&date={date}', DIAGRAM_ROLES],
  ['GET /compliance/summary?date={date}', DISPATCHER],
  ['GET /compliance/deviations.csv?date={date}', DISPATCHER],
  ['GET /compliance/trajectories?date={date}', DISPATCHER],

  ['DELETE /me/session', SIGNED_IN],
];

/** Rows of `[event, admitted callers, createPayload]`. */
export const CLIENT_EVENT_ACCESS = [
  ['fix', DRIVER, ({ ids, fix }) => ({ trainId: ids.train, ...fix })],
  ['order:delivered', DRIVER, ({ ids }) => ({ orderId: ids.order })],
  ['order:confirm', DRIVER, ({ ids }) => ({ orderId: ids.order })],
  ['zone:delivered', DRIVER, ({ ids }) => ({ zoneId: ids.zone, version: 1 })],
];

/** The roles of the line that receive each event, while no crew is checked in. */
export const SERVER_EVENT_ACCESS = {
  'alarm:changed': ['dispatcher', 'driver'],
  'fix:rejected': DISPATCHER,
  'hazard:changed': HAZARD_ROLES,
  'line:changed': LINE_ROLES,
  'order:changed': ['dispatcher', 'driver'],
  'order:new': ORDER_ROLES,
  'order:overdue': ['dispatcher', 'driver'],
  'order:status': DISPATCHER,
  'plan:changed': PLAN_ROLES,
  position: DIAGRAM_ROLES,
  'running-plan:changed': LINE_ROLES,
  'train:changed': LINE_ROLES,
  'work-site:changed': LINE_ROLES,
  'zone:changed': LINE_ROLES,
};
