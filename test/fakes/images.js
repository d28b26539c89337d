export function createFakeImages() {
  return {
    pickImage: jest.fn(async () => ({ uri: "file:///cache/picked.heic" })),
    reduceImage: jest.fn(async () => ({ uri: "file:///cache/reduced.jpg" })),
  };
}
