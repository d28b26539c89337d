export const CREATE_DEVICE_STATE_TABLE = `
CREATE TABLE deviceState (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
);
`;
