import { DAY_MS, MINUTE_MS } from '@nearhand/core';

import { getCommandStatus, selectVisibleCommands } from '../commandStatus';

const APP_ONLY = { lock: 'app', erase: 'appData' };
const WHOLE_DEVICE = { lock: 'screen', erase: 'factoryReset' };

function buildTrackedCommand(overrides) {
  return {
    id: 'command',
    type: 'erase',
    state: 'done',
    reason: null,
    isEndingLostMode: false,
    updatedAt: new Date(0).toISOString(),
    ...overrides,
  };
}

describe('getCommandStatus', () => {
  it.each([
    ['lost', WHOLE_DEVICE, 'Its screen is locked.'],
    ['lost', APP_ONLY, 'Nearhand is locked on it.'],
    ['erase', WHOLE_DEVICE, 'Its factory reset has started.'],
    ['erase', APP_ONLY, "Nearhand's data is gone from it."],
  ])('words a done %s command by the capabilities %j', (type, capabilities, expected) => {
    expect(getCommandStatus(buildTrackedCommand({ type }), capabilities).description).toBe(
      expected,
    );
  });

  it.each([
    ['unsent', true],
    ['queued', true],
    ['delivered', false],
    ['done', false],
  ])('gives an erase that is %s a canCancel of %s', (state, expected) => {
    expect(getCommandStatus(buildTrackedCommand({ state }), APP_ONLY).canCancel).toBe(expected);
  });

  it('shows an expired erase as still queued', () => {
    const command = buildTrackedCommand({ state: 'failed', reason: 'expired' });

    expect(getCommandStatus(command, APP_ONLY)).toMatchObject({ label: 'Queued', canCancel: true });
  });

  it("shows another client's failure reason as it is", () => {
    const command = buildTrackedCommand({ state: 'failed', reason: 'Disk is read-only' });

    expect(getCommandStatus(command, APP_ONLY).description).toBe('Disk is read-only');
  });
});

describe('selectVisibleCommands', () => {
  it('keeps only the newest command of a type', () => {
    const commands = [buildTrackedCommand({ id: 'newer' }), buildTrackedCommand({ id: 'older' })];

    expect(selectVisibleCommands(commands, 0)).toMatchObject([{ id: 'newer' }]);
  });

  it('keeps a queued erase of any age', () => {
    expect(
      selectVisibleCommands([buildTrackedCommand({ state: 'queued' })], 30 * DAY_MS),
    ).toHaveLength(1);
  });

  it('drops a queued sound that is too old to play', () => {
    const command = buildTrackedCommand({ type: 'sound', state: 'queued' });

    expect(selectVisibleCommands([command], 3 * MINUTE_MS)).toEqual([]);
  });
});
