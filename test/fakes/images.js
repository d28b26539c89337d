export function createFakeImages() {
  return {
    pickImage: jest.fn(async () => ({ uri: "file:///cache/picked.heic" })),
    recoverPickedImage: jest.fn(async () => null),
    reduceImage: jest.fn(async () => ({ uri: "file:///cache/reduced.jpg" })),
  };
}
