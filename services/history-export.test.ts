import { parse } from 'papaparse';

import { insertGeneratedAlarms } from '@/test/support/generated-alarms';
import {
  createServiceHarness,
  type ServiceHarness,
  START_TIME,
} from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

beforeEach(() => harness.addSource());

async function exportContent(): Promise<string> {
  await harness.services.history.exportHistory(() => {});
  return harness.getPhoneState().exportedFiles[0].content;
}

async function exportRow(body?: string): Promise<Record<string, string>> {
  await harness.receiveSms(body);
  return parse<Record<string, string>>(await exportContent(), { header: true }).data[0];
}

test.each([
  'Överhettning 🔥',
  'Line 1\nLine 2\r\nLine 3',
  'He said "stop", then; left',
  'a = b',
  'Limits:\n-18,+4',
  '3 pumps',
])('keeps the body %j intact', async (body) => {
  expect((await exportRow(body)).Text).toBe(body);
});

test.each([
  '=1+1',
  '+46701234567',
  '-11.5 C',
  '@pump',
  ' =1+1',
  '=1\n+1',
  '\tcmd',
  '007',
  '1/2',
  '1E5',
  'TRUE',
  'MAR-1',
  '3 PM',
  '.5',
  '(12)',
  '$5',
])('marks the body %j as text', async (body) => {
  expect((await exportRow(body)).Text).toBe(`'${body}`);
});

test('marks a formula that another delimiter would isolate', async () => {
  expect((await exportRow('Temp;=1+1;@SUM(1)')).Text).toBe("Temp;'=1+1;'@SUM(1)");
});

test('writes times with their UTC offset', async () => {
  const { Received } = await exportRow();
  expect(Received).toMatch(/^2027-01-1\dT\d\d:\d\d:00(Z|[+-]\d\d:\d\d)$/);
  expect(Date.parse(Received)).toBe(START_TIME);
});

test('starts with a byte order mark', async () => {
  await harness.receiveSms();
  expect(await exportContent()).toMatch(/^\uFEFF"Received",/);
});

test('uses semicolons where the decimal separator is a comma', async () => {
  harness.phone.setConditions({ locale: { languageTags: ['de-DE'], decimalSeparator: ',' } });
  await harness.receiveSms();
  expect(await exportContent()).toContain('"Empfangen";"Quelle"');
});

test('shares nothing when the history is empty', async () => {
  expect(await harness.services.history.exportHistory(() => {})).toBe(0);
  expect(harness.getPhoneState().exportedFiles).toEqual([]);
});

test('keeps the file for a share target that reads it late', async () => {
  await exportRow();
  await harness.clock.advance(60_000);
  expect(harness.getPhoneState().storedFileNames).toHaveLength(1);
});

test('deletes the file when the history is cleared', async () => {
  await exportRow();
  await harness.services.history.clearHistory();
  expect(harness.getPhoneState().storedFileNames).toEqual([]);
});

test('deletes the file 10 minutes after sharing it', async () => {
  await exportRow();
  await harness.clock.advance(600_000);
  expect(harness.getPhoneState().storedFileNames).toEqual([]);
});

test('deletes the partial file after a failed write', async () => {
  await harness.receiveSms();
  harness.phone.setConditions({ isStorageFull: true });
  await expect(exportContent()).rejects.toThrow();
  expect(harness.getPhoneState().storedFileNames).toEqual([]);
});

test('reports progress after each batch', async () => {
  await insertGeneratedAlarms(harness.driver, 1200);
  const onProgress = jest.fn();
  await harness.services.history.exportHistory(onProgress);
  expect(onProgress.mock.calls.flat()).toEqual(
    [500, 1000, 1200].map((exportedCount) => ({ exportedCount, totalCount: 1200 })),
  );
});
