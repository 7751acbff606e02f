import { z } from 'zod';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';

import { defineStoredCollection } from '../defineStoredCollection';
import { defineStoredValue } from '../defineStoredValue';
import { MAX_RECORD_BYTES } from '../recordCodec';
import { storageQueueStore } from '../storageQueueStore';

const storedCount = defineStoredValue({ key: 'count', schema: z.number(), defaultValue: 0 });
const storedNotes = defineStoredCollection({ key: 'notes', schema: z.string() });

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

function restartServices(): FakeServices {
  return { ...services };
}

function getQueueState() {
  return storageQueueStore.getStore(services).getState();
}

describe('reading and writing', () => {
  it('returns the default value when nothing is stored', async () => {
    expect(await storedCount.readValue(services)).toBe(0);
  });

  it('stores a value with its format version', async () => {
    await storedCount.writeValue(services, 7);
    expect(services.storage.items.get('kaarna/count')).toBe('{"version":1,"data":7}');
  });

  it('keeps the later of two writes when the earlier one is slower', async () => {
    services.storage.controls.setState({ delayMs: 500 });
    void storedCount.writeValue(services, 1);
    await jest.advanceTimersByTimeAsync(600);
    services.storage.controls.setState({ delayMs: 0 });
    void storedCount.writeValue(services, 2);
    await jest.runAllTimersAsync();

    expect(await storedCount.readValue(restartServices())).toBe(2);
  });

  it('reads a collection that spans several batches', async () => {
    const notes = Array.from({ length: 250 }, (_, index) => `note ${index}`);
    await Promise.all(notes.map((note) => storedNotes.writeRecord(services, note, note)));
    expect(await storedNotes.readRecords(restartServices())).toEqual(notes);
  });

  it('does not read a collection whose key starts with the same letters', async () => {
    await defineStoredCollection({ key: 'notesArchive', schema: z.string() }).writeRecord(
      services,
      'a',
      'x',
    );
    expect(await storedNotes.readRecords(services)).toEqual([]);
  });

  it.each([
    ['fails its schema', () => storedCount.writeValue(services, NaN)],
    [
      'exceeds the size limit in bytes',
      () => storedNotes.writeRecord(services, 'a', 'ä'.repeat(MAX_RECORD_BYTES / 2)),
    ],
  ])('refuses a record that %s', async (_description, writeRecord) => {
    expect(await writeRecord()).toBe(false);
    expect(services.storage.items.size).toBe(0);
    expect(getQueueState().lastWriteFailure).toEqual({ problem: 'invalid_record' });
  });
});

describe.each(['{"version":1,"da', '{"version":1,"data":{}}', 'null', '{"data":1}'])(
  'the unreadable value %s',
  (rawValue) => {
    it('does not affect the other records', async () => {
      await storedNotes.writeRecord(services, 'a', 'readable');
      services.storage.items.set('kaarna/notes/b', rawValue);

      expect(await storedNotes.readRecords(services)).toEqual(['readable']);
      expect(getQueueState().readProblems.notes).toBe('unreadable');
      expect(services.storage.items.get('kaarna/notes/b')).toBe(rawValue);
    });

    it('is backed up before its key is reused', async () => {
      services.storage.items.set('kaarna/count', rawValue);
      await storedCount.readValue(services);
      await storedCount.writeValue(services, 3);

      expect(services.storage.items.get(`kaarna-unreadable/${Date.now()}/kaarna/count`)).toBe(
        rawValue,
      );
      expect(await storedCount.readValue(restartServices())).toBe(3);
    });
  },
);

describe('a row that the storage cannot read', () => {
  beforeEach(async () => {
    for (const id of ['a', 'b', 'c']) await storedNotes.writeRecord(restartServices(), id, id);
    services.storage.controls.setState({ damagedKeys: ['kaarna/notes/b'] });
  });

  it('does not affect the other records of its batch', async () => {
    expect(await storedNotes.readRecords(services)).toEqual(['a', 'c']);
    expect(getQueueState().readProblems.notes).toBe('read_failed');
  });

  it('is not replaced', async () => {
    await storedNotes.readRecords(services);
    expect(await storedNotes.writeRecord(services, 'b', 'replacement')).toBe(false);
    expect(services.storage.items.get('kaarna/notes/b')).toBe('{"version":1,"data":"b"}');
  });
});

describe('a record of a newer version', () => {
  const rawValue = '{"version":2,"data":"readable under the old schema"}';

  beforeEach(() => services.storage.items.set('kaarna/notes/a', rawValue));

  it('is not loaded', async () => {
    expect(await storedNotes.readRecords(services)).toEqual([]);
    expect(getQueueState().readProblems.notes).toBe('newer_version');
  });

  it('is neither replaced nor removed', async () => {
    expect(await storedNotes.writeRecord(services, 'a', 'replacement')).toBe(false);
    expect(await storedNotes.removeRecord(services, 'a')).toBe(false);
    expect(services.storage.items.get('kaarna/notes/a')).toBe(rawValue);
  });
});

describe('after a failed read', () => {
  beforeEach(async () => {
    await storedCount.writeValue(restartServices(), 7);
    services.storage.controls.setState({ isReadFailing: true });
    await storedCount.readValue(services);
    await storedNotes.readRecords(services);
    services.storage.controls.setState({ isReadFailing: false });
  });

  it('refuses to replace the value that was not loaded', async () => {
    expect(await storedCount.writeValue(services, 1)).toBe(false);
    expect(await storedCount.readValue(restartServices())).toBe(7);
  });

  it('reports a retried write that is refused', async () => {
    services.storage.controls.setState({ isReadFailing: true });
    await storedCount.writeValue(services, 1);
    services.storage.controls.setState({ isReadFailing: false });

    expect(await getQueueState().retryFailedWrites()).toBe('read_failed');
    expect(getQueueState().lastWriteFailure).toEqual({ problem: 'read_failed' });
  });

  it('stores a new record', async () => {
    expect(await storedNotes.writeRecord(services, 'a', 'new')).toBe(true);
  });

  it('replaces the value once a read has succeeded', async () => {
    await storedCount.readValue(services);
    expect(await storedCount.writeValue(services, 8)).toBe(true);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    services.storage.controls.setState({ isWriteFailing: true });
    await storedNotes.writeRecord(services, 'a', 'first');
    services.storage.controls.setState({ isWriteFailing: false });
  });

  it('reports the failure', () => {
    expect(getQueueState()).toMatchObject({
      failedWriteCount: 1,
      lastWriteFailure: { problem: 'write_failed' },
    });
  });

  it('stores the record on retry', async () => {
    expect(await getQueueState().retryFailedWrites()).toBeNull();
    expect(await storedNotes.readRecords(restartServices())).toEqual(['first']);
  });

  it('does not retry over a later write', async () => {
    void storedNotes.writeRecord(services, 'a', 'second');
    await getQueueState().retryFailedWrites();
    expect(await storedNotes.readRecords(restartServices())).toEqual(['second']);
  });
});
