import { COLLECTION_NAMES, RECORD_SCHEMAS } from "../../domain/recordSchemas";
import openApi from "../../server/openapi.json";

const { schemas } = openApi.components;

test.each(COLLECTION_NAMES)("the app and the server have the same fields for %s", (collection) => {
  const serverFields = Object.keys(schemas.RecordSet.properties[collection].items.properties);
  const appFields = [
    "id",
    "createdAt",
    "updatedAt",
    "baseUpdatedAt",
    ...Object.keys(RECORD_SCHEMAS[collection].shape),
  ];

  expect(new Set(appFields)).toEqual(new Set(serverFields));
});
