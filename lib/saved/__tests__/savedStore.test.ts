import * as fc from 'fast-check';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { createSavedPlace } from '@/dev/testing/savedFixtures';
import { i18n } from '@/lib/i18n/i18n';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import { storageQueueStore } from '@/lib/persistence/storageQueueStore';
import { savedStore } from '@/lib/stores/savedStore';

import { type RecordEditor, UNDO_TIMEOUT_MS } from '../createRecordEditor';
import { type SavedPlace, storedPlaces, storedTrails } from '../savedRecords';

let services: FakeServices;
let editor: RecordEditor<SavedPlace>;

function launchStore(): void {
  services = createFakeServices();
  editor = savedStore.getStore(services).getState().placeEditor;
}

beforeEach(() => {
  jest.useFakeTimers();
  launchStore();
});

function getNames(source = services): string[] {
  return savedStore
    .getStore(source)
    .getState()
    .places.map(({ name }) => name)
    .sort();
}

/** Lets the writes that have begun end, drops every timer and loads the records again. */
async function getNamesAfterRestart(): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  services.storage.controls.setState({ delayMs: 0 });
  const restartedServices = { ...services };
  await savedStore.getStore(restartedServices).getState().hydrateStore();
  return getNames(restartedServices);
}

describe('editing', () => {
  it('stores quick successive edits on slow storage', async () => {
    services.storage.controls.setState({ delayMs: 200 });
    void editor.addRecord(createSavedPlace(1));
    void editor.addRecord(createSavedPlace(2));
    void editor.renameRecord('place-1', 'First');
    void editor.renameRecord('place-1', 'Second');
    await jest.runAllTimersAsync();

    expect(await getNamesAfterRestart()).toEqual(['Place 2', 'Second']);
  });

  it('applies an edit made before loading on top of the stored records', async () => {
    await storedPlaces.writeRecord(
      { ...services },
      'place-1',
      createSavedPlace(1, { name: 'Camp' }),
    );
    services.storage.controls.setState({ delayMs: 200 });
    void editor.addRecord(createSavedPlace(2, { name: 'Camp' }));
    await jest.runAllTimersAsync();

    expect(await getNamesAfterRestart()).toEqual(['Camp', 'Camp (2)']);
  });

  it('saves a position once on a double tap', async () => {
    await Promise.all([
      editor.addRecord(createSavedPlace(1)),
      editor.addRecord(createSavedPlace(1, { id: 'second-tap' })),
    ]);
    expect(getNames()).toEqual(['Place 1']);
  });

  it('adds no suffix when a record is renamed to its own name', async () => {
    await editor.addRecord(createSavedPlace(1));
    await editor.renameRecord('place-1', ' Place 1 ');
    expect(getNames()).toEqual(['Place 1']);
  });

  it('keeps the name when the new one is blank', async () => {
    await editor.addRecord(createSavedPlace(1));
    await editor.renameRecord('place-1', '  ');
    expect(getNames()).toEqual(['Place 1']);
  });

  it('counts the own name of a saved trail as taken', async () => {
    const store = savedStore.getStore(services);
    const { trailEditor } = store.getState();
    const savedAt = new Date().toISOString();
    await trailEditor.addRecord({ trailId: 'haukankierros', savedAt });
    await trailEditor.addRecord({ trailId: 'korpinkierros', savedAt });
    await trailEditor.renameRecord('korpinkierros', 'Haukankierros');

    expect(store.getState().trails.map(({ name }) => name)).toEqual([
      undefined,
      'Haukankierros (2)',
    ]);
  });
});

describe('a saved trail', () => {
  const savedAt = '2027-05-01T09:00:00.000Z';

  afterEach(() => i18n.changeLanguage('en'));

  it('counts its name in the current language as taken', async () => {
    await i18n.changeLanguage('fi');
    const trail = loadParkData('fi').trails.find(
      ({ id, name }) => findTrail(loadParkData('en'), id)?.name !== name,
    )!;
    const store = savedStore.getStore(services);
    const { trailEditor } = store.getState();
    await trailEditor.addRecord({ trailId: trail.id, savedAt });
    await trailEditor.addRecord({ trailId: 'korpinkierros', savedAt });
    await trailEditor.renameRecord('korpinkierros', trail.name);

    expect(store.getState().trails[1].name).toBe(`${trail.name} (2)`);
  });

  it('keeps its stored name when it is saved again during a read failure', async () => {
    const storedTrail = { trailId: 'korpinkierros', name: 'Autumn loop', savedAt };
    await storedTrails.writeRecord({ ...services }, storedTrail.trailId, storedTrail);
    const { trailEditor } = savedStore.getStore(services).getState();
    services.storage.controls.setState({ isReadFailing: true });
    await trailEditor.addRecord({ trailId: 'korpinkierros', savedAt });
    await jest.runAllTimersAsync();
    services.storage.controls.setState({ isReadFailing: false });
    await trailEditor.reloadRecords();
    await storageQueueStore.getStore(services).getState().retryFailedWrites();

    expect(await storedTrails.readRecords({ ...services })).toEqual([storedTrail]);
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await editor.addRecord(createSavedPlace(1));
    await editor.addRecord(createSavedPlace(2));
    editor.deleteRecord('place-1');
  });

  it('hides the record at once', () => {
    expect(getNames()).toEqual(['Place 2']);
  });

  it('is permanent after the undo timeout', async () => {
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);
    editor.undoDeletion('place-1');
    expect(await getNamesAfterRestart()).toEqual(['Place 2']);
  });

  it('keeps the record when the app is killed during the undo period', async () => {
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS - 1);
    expect(await getNamesAfterRestart()).toEqual(['Place 1', 'Place 2']);
  });

  it('gives each of two deletions its own undo period', async () => {
    await jest.advanceTimersByTimeAsync(3000);
    editor.deleteRecord('place-2');
    await jest.advanceTimersByTimeAsync(3000);
    editor.undoDeletion('place-2');
    await jest.runAllTimersAsync();

    expect(await getNamesAfterRestart()).toEqual(['Place 2']);
  });

  it('restores the deleted record when its position is saved again', async () => {
    await editor.addRecord(createSavedPlace(1, { id: 'new', name: 'Default name' }));
    await jest.runAllTimersAsync();
    expect(await getNamesAfterRestart()).toEqual(['Place 1', 'Place 2']);
  });

  it('adds a suffix on undo when the name has been taken since', async () => {
    await editor.renameRecord('place-2', 'Place 1');
    editor.undoDeletion('place-1');
    expect(getNames()).toEqual(['Place 1', 'Place 1 (2)']);
  });

  it('stays hidden when the collection is reloaded', async () => {
    await editor.reloadRecords();
    expect(getNames()).toEqual(['Place 2']);
  });
});

it('stores exactly what the list shows after any sequence of edits and failures', async () => {
  const operations = fc.record({
    type: fc.constantFrom('add', 'rename', 'delete', 'undo', 'reload', 'wait', 'toggleFailure'),
    index: fc.nat(3),
    name: fc.constantFrom('Camp', 'Camp (2)', 'Rock'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(operations, { maxLength: 40, size: 'max' }), async (sequence) => {
      launchStore();
      const { controls } = services.storage;
      controls.setState({ delayMs: 700 });
      for (const { type, index, name } of sequence) {
        const id = `place-${index}`;
        if (type === 'add') void editor.addRecord(createSavedPlace(index, { name }));
        if (type === 'rename') void editor.renameRecord(id, name);
        if (type === 'delete') editor.deleteRecord(id);
        if (type === 'undo') editor.undoDeletion(id);
        if (type === 'reload') void editor.reloadRecords();
        if (type === 'toggleFailure') controls.setState({ isWriteFailing: index % 2 === 0 });
        await jest.advanceTimersByTimeAsync(type === 'wait' ? 3000 : 100);
      }
      await jest.runAllTimersAsync();
      controls.setState({ isWriteFailing: false, delayMs: 0 });
      await storageQueueStore.getStore(services).getState().retryFailedWrites();

      expect(await getNamesAfterRestart()).toEqual(getNames());
      expect(new Set(getNames()).size).toBe(getNames().length);
    }),
    { seed: 1, numRuns: 100 },
  );
});
