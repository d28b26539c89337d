import { chunk } from "es-toolkit/array/chunk";

import { countPendingChanges, listPendingChanges } from "../storage/pendingChanges";
import { applyPushResponse } from "../storage/remoteChanges";
import { advanceCursor, getUser } from "../storage/users";

const MAX_BATCH_RECORDS = 1000;
// A UTF-16 code unit takes at most 3 bytes, so a batch stays far below the server's 16 MB limit.
const MAX_BATCH_CODE_UNITS = 500_000;
// The app reads one batch while the server validates a second and its database stores a third.
const CONCURRENT_REQUEST_COUNT = 3;

function splitBySize(changes) {
  const batches = [];
  let codeUnitCount = Infinity;
  for (const change of changes) {
    if (codeUnitCount >= MAX_BATCH_CODE_UNITS) {
      batches.push([]);
      codeUnitCount = 0;
    }
    batches.at(-1).push(change);
    codeUnitCount += JSON.stringify(change.record).length;
  }
  return batches;
}

/** A record is in at most one batch, so batches can be pushed in any order. */
async function* readBatches(database) {
  let afterSequence = 0;
  let changes;
  do {
    changes = await database.read((reader) =>
      listPendingChanges(reader, { afterSequence, limit: MAX_BATCH_RECORDS }),
    );
    afterSequence = changes.at(-1)?.sequence;
    yield* splitBySize(changes);
  } while (changes.length === MAX_BATCH_RECORDS);
}

function buildPushRequest(deviceId, changes) {
  const request = { deviceId, records: {}, tombstones: [] };
  for (const { collection, id, updatedAt, baseUpdatedAt, record } of changes) {
    if (record) {
      request.records[collection] ??= [];
      // With a property after the spread, V8 would allocate a hidden class for each record.
      request.records[collection].push({ baseUpdatedAt, ...record });
    } else {
      request.tombstones.push({ collection, id, updatedAt, baseUpdatedAt });
    }
  }
  return request;
}

/**
 * Resolves to the new cursor if the device could move past the batch (docs/sync.md, A9), or null.
 * A server or proxy can have lower limits than the defaults, so a 413 halves the batch.
 */
async function pushBatch(context, batch) {
  const { database, apiClient, deviceId } = context;
  let response;
  try {
    response = await apiClient.pushChanges(buildPushRequest(deviceId, batch));
  } catch (error) {
    if (error.response?.status !== 413) throw error;
    if (batch.length > 1) {
      const [firstHalf, secondHalf] = chunk(batch, Math.ceil(batch.length / 2));
      await pushBatch(context, firstHalf);
      return pushBatch(context, secondHalf);
    }
    const [{ collection, id }] = batch;
    response = { rejectedRecords: [{ collection, id, message: "It is too large to sync." }] };
  }
  return database.write(async (transaction) => {
    await applyPushResponse(transaction, batch, response);
    return response.cursorRange ? advanceCursor(transaction, response.cursorRange) : null;
  });
}

/**
 * Pushes every pending change. Resolves to the new cursor if the server had nothing else for this
 * device to pull, or null. It settles only when no request is in flight, even on failure.
 */
export async function pushPendingChanges({ database, apiClient, onProgress }) {
  const { pendingCount } = await database.read(countPendingChanges);
  if (pendingCount === 0) return null;
  const { deviceId } = await database.read(getUser);
  const batches = readBatches(database);
  const cursors = [];
  let doneCount = 0;

  async function pushRemainingBatches() {
    for await (const batch of batches) {
      onProgress?.({ direction: "push", doneCount, totalCount: Math.max(pendingCount, doneCount) });
      cursors.push(await pushBatch({ database, apiClient, deviceId }, batch));
      doneCount += batch.length;
    }
  }

  const senders = Array.from({ length: CONCURRENT_REQUEST_COUNT }, pushRemainingBatches);
  await Promise.allSettled(senders);
  await Promise.all(senders);
  return cursors.includes(null) ? null : cursors.at(-1);
}
