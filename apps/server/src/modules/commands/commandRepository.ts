import type { CommandState, CommandType } from '@nearhand/core';
import {
  expressionBuilder,
  type Expression,
  type Insertable,
  type Selectable,
  type SqlBool,
} from 'kysely';

import type { Db } from '../../db/database';
import type { CommandsTable, Tables } from '../../db/tables';
import { getTargetColumns, type TargetReference } from '../targets/targetRepository';

export const UNACKNOWLEDGED_STATES: CommandState[] = ['queued', 'delivered'];
const RECENT_COMMAND_COUNT = 20;

export type CommandRow = Selectable<CommandsTable>;

/** A command matches when it meets every condition that is set. */
export interface CommandFilter {
  id?: string;
  targetId?: string;
  type?: CommandType;
  states?: CommandState[];
  createdUntil?: string;
  sequenceBefore?: string;
}

function buildCondition(filter: CommandFilter): Expression<SqlBool> {
  const { states, createdUntil, sequenceBefore, ...equalities } = filter;
  const eb = expressionBuilder<Tables, 'commands'>();
  const conditions = [eb.and(equalities)];

  if (states !== undefined) {
    conditions.push(eb('state', 'in', states));
  }
  if (createdUntil !== undefined) {
    conditions.push(eb('createdAt', '<=', createdUntil));
  }
  if (sequenceBefore !== undefined) {
    conditions.push(eb('sequenceNumber', '<', sequenceBefore));
  }
  return eb.and(conditions);
}

export function getCommand(db: Db, id: string): Promise<CommandRow> {
  return db.selectFrom('commands').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findCommand(db: Db, id: string): Promise<CommandRow | undefined> {
  return findNewestCommand(db, { id });
}

export function findNewestCommand(db: Db, filter: CommandFilter): Promise<CommandRow | undefined> {
  return db
    .selectFrom('commands')
    .selectAll()
    .where(buildCondition(filter))
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns the commands newest first. The newest of each type is always among them. */
export function listRecentCommands(
  db: Db,
  targetId: string,
  viewerId: string,
): Promise<CommandRow[]> {
  const commands = db
    .selectFrom('commands')
    .where('targetId', '=', targetId)
    .where((eb) => eb.or([eb('senderId', '=', viewerId), eb('ownerId', '=', viewerId)]));
  const ids = commands.select('id');
  const recentIds = ids.orderBy('sequenceNumber', 'desc').limit(RECENT_COMMAND_COUNT);
  const newestIdsByType = ids.distinctOn('type').orderBy('type').orderBy('sequenceNumber', 'desc');

  return commands
    .selectAll()
    .where((eb) => eb.or([eb('id', 'in', recentIds), eb('id', 'in', newestIdsByType)]))
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

/** Returns the commands in the order in which they took effect. */
export function listUnacknowledgedCommands(db: Db, deviceId: string): Promise<CommandRow[]> {
  return db
    .selectFrom('commands')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .where('state', 'in', UNACKNOWLEDGED_STATES)
    .orderBy('sequenceNumber')
    .execute();
}

/** True when the device has an unacknowledged command, or a state that may need a new one. */
export async function hasPendingDelivery(db: Db, deviceId: string): Promise<boolean> {
  const commands = db
    .selectFrom('commands')
    .where('deviceId', '=', deviceId)
    .where('state', 'in', UNACKNOWLEDGED_STATES);
  const device = await db
    .selectFrom('devices')
    .select('id')
    .where('id', '=', deviceId)
    .where((eb) =>
      eb.or([
        eb('eraseState', '=', 'pending'),
        eb('isLostModeDelivered', '=', false),
        eb.exists(commands),
      ]),
    )
    .executeTakeFirst();
  return device !== undefined;
}

/** Returns undefined when the id is in use. */
export function insertCommand(
  db: Db,
  target: TargetReference,
  command: Omit<Insertable<CommandsTable>, 'ownerId'>,
): Promise<CommandRow | undefined> {
  return db
    .insertInto('commands')
    .values({ ...command, ...getTargetColumns(target), ownerId: target.ownerId })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateCommands(
  db: Db,
  filter: CommandFilter,
  changes: Pick<CommandRow, 'state' | 'reason' | 'updatedAt'>,
): Promise<CommandRow[]> {
  return db
    .updateTable('commands')
    .set(changes)
    .where(buildCondition(filter))
    .returningAll()
    .execute();
}
