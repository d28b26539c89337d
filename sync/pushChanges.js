import { chunk } from "es-toolkit/array/chunk";

import { countPendingChanges, listPendingChanges } from "../storage/pendingChanges";
import { applyPushResponse } from "../storage/remoteChanges";
import { getUser } from "../storage/users";

const MAX_BATCH_RECORDS = 1000;
// A UTF-16 code unit takes at most 3 bytes, so a batch stays far below the server's 16 MB limit.
const MAX_BATCH_CODE_UNITS = 1_000_000;

function limitBatchSize(changes) {
  let codeUnitCount = 0;
  const lastIndex = changes.findIndex((change) => {
    codeUnitCount += JSON.stringify(change.record).length;
    return codeUnitCount >= MAX_BATCH_CODE_UNITS;
  });
  return lastIndex === -1 ? changes : changes.slice(0, lastIndex + 1);
}

async function readBatch(database, afterSequence) {
  const range = { afterSequence, limit: MAX_BATCH_RECORDS };
  return limitBatchSize(await database.read((reader) => listPendingChanges(reader, range)));
}

function buildPushRequest(deviceId, changes) {
  const request = { deviceId, records: {}, tombstones: [] };
  for (const { collection, id, updatedAt, baseUpdatedAt, record } of changes) {
    if (record) {
      request.records[collection] ??= [];
      request.records[collection].push({ ...record, baseUpdatedAt });
    } else {
      request.tombstones.push({ collection, id, updatedAt, baseUpdatedAt });
    }
  }
  return request;
}

/** A server or proxy can have lower limits than the defaults, so a 413 halves the batch. */
async function pushBatch(context, batch) {
  const { database, apiClient, deviceId } = context;
  let response;
  try {
    response = await apiClient.pushChanges(buildPushRequest(deviceId, batch));
  } catch (error) {
    if (error.response?.status !== 413) throw error;
    if (batch.length > 1) {
      for (const half of chunk(batch, Math.ceil(batch.length / 2))) await pushBatch(context, half);
      return;
    }
    const [{ collection, id }] = batch;
    response = { rejectedRecords: [{ collection, id, message: "It is too large to sync." }] };
  }
  await database.write((transaction) => applyPushResponse(transaction, batch, response));
}

/** Pushes every pending change, one batch at a time. */
export async function pushPendingChanges({ database, apiClient, onProgress }) {
  const { deviceId } = await database.read(getUser);
  const { pendingCount } = await database.read(countPendingChanges);
  let doneCount = 0;

  let batch = await readBatch(database, 0);
  while (batch.length > 0) {
    onProgress?.({ direction: "push", doneCount, totalCount: Math.max(pendingCount, doneCount) });
    await pushBatch({ database, apiClient, deviceId }, batch);
    doneCount += batch.length;
    batch = await readBatch(database, batch.at(-1).sequence);
  }
}
