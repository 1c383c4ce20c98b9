import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { FakeFiles } from '@test/FakeFiles';
import { createScene, GEOMETRY } from '@test/measurementFactories';

import { convertRecordToScene, createRecord } from './measurementRecord';
import {
  deleteMeasurement,
  insertMeasurement,
  listMeasurementIds,
  listMeasurements,
  readMeasurement,
} from './measurementStore';
import { validateEntry } from './storedEntries';

const CONTENT = { photoUri: 'file:///cache/capture.jpg', thumbnailBytes: Uint8Array.of(1) };
const SCENE = createScene([200, 100], 'AB');
let files;

function createTestRecord(createdAt = '2026-06-14T16:24:00.000Z') {
  return createRecord({ ...GEOMETRY, id: randomUUID(), createdAt }, SCENE);
}

async function insertTestRecord(createdAt?) {
  const record = createTestRecord(createdAt);
  await insertMeasurement(files, record, CONTENT);
  return record;
}

beforeEach(async () => {
  files = new FakeFiles();
  await AsyncStorage.clear();
});

it('reads back the scene that it stored', async () => {
  const { id } = await insertTestRecord();

  expect(convertRecordToScene(await readMeasurement(id))).toEqual(SCENE);
});

it('stores the distances and the verdict', () => {
  expect(createTestRecord()).toMatchObject({
    boules: [{ distanceMm: expect.closeTo(200, 1) }, { distanceMm: expect.closeTo(100, 1) }],
    mmPerPx: expect.closeTo(1),
    scoringIndex: 1,
    tie: false,
  });
});

it('lists the newest measurement first', async () => {
  const older = await insertTestRecord('2026-06-13T10:00:00.000Z');
  const newer = await insertTestRecord('2026-06-14T09:00:00.000Z');

  expect((await listMeasurements()).map(({ id }) => id)).toEqual([newer.id, older.id]);
});

it('lists no key of another feature', async () => {
  await AsyncStorage.setItem('session', '{}');

  expect(await listMeasurementIds()).toEqual([]);
});

it.each([
  { defect: 'truncated JSON', json: '{"version":1,"id":' },
  { defect: 'null', json: 'null' },
  {
    defect: 'a newer version',
    json: JSON.stringify({ ...createTestRecord('2020-01-01T00:00:00.000Z'), version: 2 }),
  },
  {
    defect: 'no jack',
    json: JSON.stringify({ ...createTestRecord('2020-01-01T00:00:00.000Z'), jack: null }),
  },
])('neither hides the others behind a record with $defect, nor overwrites it', async ({ json }) => {
  await AsyncStorage.setItem('measurement:corrupt', json);

  const record = await insertTestRecord();

  expect((await listMeasurements()).map(validateEntry)).toEqual([record, null]);
  expect(await AsyncStorage.getItem('measurement:corrupt')).toBe(json);
});

it.each([0, 1])('leaves nothing behind when the disk is full after %i writes', async (writeCount) => {
  files.remainingWriteCount = writeCount;

  await expect(insertTestRecord()).rejects.toThrow('ENOSPC');

  expect([...files.paths, ...(await listMeasurementIds())]).toEqual([]);
});

it('removes the files when the record cannot be written', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(insertTestRecord()).rejects.toThrow('SQLITE_FULL');

  expect([...files.paths]).toEqual([]);
});

it('deletes one measurement with its files', async () => {
  const [deleted, kept] = [await insertTestRecord(), await insertTestRecord()];

  await deleteMeasurement(files, deleted.id);

  expect(await listMeasurementIds()).toEqual([kept.id]);
  expect([...files.paths]).toEqual([kept.photoPath, kept.thumbnailPath]);
});
