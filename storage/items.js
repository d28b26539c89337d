// Reads records of any `ITEM_TYPES` type as `{type, id, title}`.
import { ITEM_TYPES } from "../constants/itemTypes";
import { getCaptureTitle } from "../domain/captures/captureText";
import { parseSearchPhrases } from "../domain/search/searchText";
import { JSON_LIST } from "./jsonList";
import { searchRecords } from "./search";

const MAX_TITLE_LENGTH = 200;

/** A link, a photo or a recording can lack text. */
async function selectCaptureItems(reader, clause, parameters) {
  const captures = await reader.selectRows(
    `SELECT id, kind, url, substr(text, 1, ${MAX_TITLE_LENGTH}) AS text FROM captures ${clause}`,
    parameters,
  );
  return captures.map((capture) => ({
    type: "capture",
    id: capture.id,
    title: getCaptureTitle(capture),
  }));
}

async function selectItems(reader, type, clause, parameters) {
  if (type === "capture") return selectCaptureItems(reader, clause, parameters);
  const { collection, titleField } = ITEM_TYPES[type];
  const rows = await reader.selectRows(
    `SELECT id, substr(${titleField}, 1, ${MAX_TITLE_LENGTH}) AS title FROM ${collection} ${clause}`,
    parameters,
  );
  return rows.map(({ id, title }) => ({ type, id, title }));
}

/** Returns the items of `references`, each `{type, id}`, that exist. */
export async function findItems(reader, references) {
  const items = [];
  for (const type of Object.keys(ITEM_TYPES)) {
    const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
    if (ids.length > 0)
      items.push(
        ...(await selectItems(reader, type, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)])),
      );
  }
  return items;
}

/** Returns the items of `type` that match `searchText`, or the last stored ones while it is blank. */
export async function listItemOptions(reader, { type, searchText, limit }) {
  const phrases = parseSearchPhrases(searchText);
  if (phrases.length === 0)
    return selectItems(reader, type, "ORDER BY rowid DESC LIMIT ?", [limit]);
  const records = await searchRecords(reader, ITEM_TYPES[type].collection, {
    phrases,
    isTitleOnly: true,
    limit,
  });
  return findItems(
    reader,
    records.map(({ id }) => ({ type, id })),
  );
}
