export const CREATE_MEDIA_PATH_INDEX = `
CREATE INDEX mediaReferencesByPath ON mediaReferences (mediaPath);
`;
