import { COLLECTION_NAMES, listContentFields } from "../../domain/recordSchemas";
import openApi from "../../server/openapi.json";

const { schemas } = openApi.components;

test.each(COLLECTION_NAMES)("the app and the server have the same fields for %s", (collection) => {
  const serverFields = Object.keys(schemas.RecordSet.properties[collection].items.properties);
  const appFields = [
    "id",
    "createdAt",
    "updatedAt",
    "baseUpdatedAt",
    ...listContentFields(collection),
  ];

  expect(new Set(appFields)).toEqual(new Set(serverFields));
});
