import type { Role } from '@railhead/contracts';

import type { Actor } from '../access/actor.ts';

export function getLineRoom(lineId: string): string {
  return `line:${lineId}`;
}

export function getRoleRoom(lineId: string, role: Role): string {
  return `line:${lineId}:role:${role}`;
}

export function getUnitRoom(lineId: string, unitId: string): string {
  return `line:${lineId}:unit:${unitId}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function listActorRooms(actor: Actor): string[] {
  const { lineId, role, unitId } = actor;
  const rooms = [getUserRoom(actor.id), getSessionRoom(actor.sessionId)];
  if (lineId && role)
    rooms.push(getLineRoom(lineId), getRoleRoom(lineId, role));
  if (lineId && unitId) rooms.push(getUnitRoom(lineId, unitId));
  return rooms;
}
