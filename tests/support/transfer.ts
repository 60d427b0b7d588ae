import { createFakeCrypto } from '../../dev/fakes/fake-crypto';
import { startSharing } from '../../src/commands/home-shares';
import { exportBackup } from '../../src/commands/transfer/export-backup';
import { exportHome } from '../../src/commands/transfer/export-home';
import { mergeHome } from '../../src/commands/transfer/merge-home';
import { restoreBackup } from '../../src/commands/transfer/restore-backup';
import { type LongCommand, runLongCommand } from '../../src/commands/transfer/run-long-command';
import type { VersionVector } from '../../src/domain/sync/version-vector';
import { collectBytes, createByteSource } from '../../src/domain/transfer/bytes';
import { createChunkReader, createChunkWriter } from '../../src/domain/transfer/container-chunks';
import {
  type ContainerKind,
  openContainer,
  unlockContainer,
} from '../../src/domain/transfer/container-header';
import { createDataFrames, createFrameCollector } from '../../src/domain/transfer/qr-frames';
import { createTransferCode } from '../../src/domain/transfer/transfer-code';
import { homeShares } from '../../src/storage/schema/sharing';
import { exportRequest } from '../../src/storage/transfer/export-request';
import { readManifest, requestManifestSchema } from '../../src/storage/transfer/manifests';
import { previewMerge } from '../../src/storage/transfer/preview-merge';
import { openHomeTransfer } from '../../src/storage/transfer/read-home-changes';
import { LOCAL_TABLES, USER_TABLES } from '../../src/storage/transfer/table-registry';
import { validateBackup } from '../../src/storage/transfer/validate-backup';
import { getRow } from '../../src/storage/write-rows';
import { createTestDatabase, getTestHome, type TestHome } from './test-database';

export const crypto = createFakeCrypto();

export type SealedBytes = { kind: ContainerKind; code: string; bytes: Uint8Array };

export type RowChunk = { table: string; columns: Record<string, unknown[]> };

const ignoreProgress = () => {};

function runSteps<Input>(phone: TestHome, command: LongCommand<Input>, input: Input): Promise<void> {
  return runLongCommand({ ...phone, reportProgress: ignoreProgress }, command, input);
}

export async function unlockBytes({ kind, code, bytes }: SealedBytes) {
  return (await unlockContainer(await openContainer(crypto, createByteSource(bytes), kind), [code]))!;
}

export async function readChunks(sealedBytes: SealedBytes): Promise<RowChunk[]> {
  const { readChunk } = createChunkReader(await unlockBytes(sealedBytes));
  const chunks = [];
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) chunks.push(chunk as RowChunk);
  return chunks;
}

export async function sealChunks(kind: ContainerKind, code: string, chunks: object[]): Promise<SealedBytes> {
  const bytes = await collectBytes(async (writeBytes) => {
    const writer = await createChunkWriter(kind, { crypto, code, writeBytes });
    for (const chunk of chunks) await writer.writeChunk(chunk);
    await writer.writeEnd();
  });
  return { kind, code, bytes };
}

/** Returns an authentic container in which every row of `table` has `value` in `field`. */
export async function replaceColumn(sealedBytes: SealedBytes, table: string, field: string, value: unknown) {
  const chunks = await readChunks(sealedBytes);
  const { columns } = chunks.find((chunk) => chunk.table === table)!;
  columns[field] = columns.id!.map(() => value);
  return sealChunks(sealedBytes.kind, sealedBytes.code, chunks);
}

function ensurePairingCode({ connection, homeId, run }: TestHome): string {
  run(startSharing, { homeId, pairingCode: createTransferCode(crypto) });
  return getRow(connection, homeShares, homeId).pairingCode;
}

export async function writeHome(
  phone: TestHome,
  { includesFinances = false, baseVector = [] as VersionVector } = {},
): Promise<SealedBytes> {
  const code = ensurePairingCode(phone);
  const options = { homeId: phone.homeId, includesFinances, baseVector };
  const bytes = await collectBytes((writeBytes) =>
    runSteps(phone, exportHome, { ...options, output: { crypto, code, writeBytes } }),
  );
  return { kind: 'home', code, bytes };
}

export async function writeRequest(phone: TestHome, code: string): Promise<SealedBytes> {
  const bytes = await collectBytes((writeBytes) =>
    exportRequest(phone.connection, phone.homeId, { crypto, code, writeBytes }),
  );
  return { kind: 'request', code, bytes };
}

/** Returns the preview. */
export async function receiveHome(phone: TestHome, sealedBytes: SealedBytes) {
  const transfer = await openHomeTransfer(phone.connection, await unlockBytes(sealedBytes));
  const preview = await previewMerge(phone.connection, transfer, ignoreProgress);
  await runSteps(phone, mergeHome, transfer);
  return preview;
}

export async function sendFile(
  sender: TestHome,
  receiver: TestHome,
  options?: { includesFinances: boolean },
) {
  return receiveHome(receiver, await writeHome(sender, options));
}

/** Both phones export before either imports, so their changes are concurrent. */
export async function exchangeFiles(first: TestHome, second: TestHome): Promise<void> {
  const [firstFile, secondFile] = [await writeHome(first), await writeHome(second)];
  await receiveHome(first, secondFile);
  await receiveHome(second, firstFile);
}

function scanFramesInReverse(sealedBytes: SealedBytes): SealedBytes {
  const results = createDataFrames(sealedBytes.bytes).reverse().map(createFrameCollector());
  return { ...sealedBytes, bytes: results.at(-1)!.containerBytes! };
}

/** Returns what `sender` shows after it has scanned the request of `receiver`. */
export async function answerRequest(sender: TestHome, receiver: TestHome): Promise<SealedBytes> {
  const request = scanFramesInReverse(await writeRequest(receiver, ensurePairingCode(sender)));
  const { versionVector } = await readManifest(await unlockBytes(request), requestManifestSchema);
  return scanFramesInReverse(await writeHome(sender, { baseVector: versionVector }));
}

export async function sendQrFrames(sender: TestHome, receiver: TestHome) {
  return receiveHome(receiver, await answerRequest(sender, receiver));
}

/** Returns a phone without any data, whose builders address `home`. */
export async function createEmptyPhone(home: TestHome, deviceId = 'b'): Promise<TestHome> {
  return getTestHome(await createTestDatabase(deviceId), home.homeId);
}

/** Returns a new phone that has received `home`. */
export async function joinHome(home: TestHome, deviceId = 'b'): Promise<TestHome> {
  const phone = await createEmptyPhone(home, deviceId);
  await sendFile(home, phone);
  return phone;
}

export async function writeBackup(phone: TestHome, preferences = {}): Promise<SealedBytes> {
  const code = createTransferCode(crypto);
  const bytes = await collectBytes((writeBytes) =>
    runSteps(phone, exportBackup, { preferences, output: { crypto, code, writeBytes } }),
  );
  return { kind: 'backup', code, bytes };
}

export async function restoreBytes(phone: TestHome, sealedBytes: SealedBytes): Promise<void> {
  await runSteps(phone, restoreBackup, await validateBackup(await unlockBytes(sealedBytes), ignoreProgress));
}

/** Returns the rows of every user table by table name, tombstones included. */
export function readUserTables({ connection }: TestHome) {
  return Object.fromEntries(
    USER_TABLES.map(({ name, table }) => [name, connection.select().from(table).orderBy(table.id).all()]),
  );
}

export function readDerivedTables({ connection }: TestHome): string[][] {
  return LOCAL_TABLES.derived.map((table) =>
    connection
      .select()
      .from(table)
      .all()
      .map((row) => JSON.stringify(row))
      .sort(),
  );
}
