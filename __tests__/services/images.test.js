import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import { images } from "../../services/images";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: "file:///a.heic", width: 0, height: 0 }] };

const releaseImage = jest.fn();

/** Like the native module, `resize` also enlarges, and distorts when it is given both sides. */
function mockSourceImage(sourceSize) {
  let size = sourceSize;
  const savedImages = [];
  const context = {
    resize({ width, height }) {
      const aspectRatio = size.width / size.height;
      size = { width: width ?? height * aspectRatio, height: height ?? width / aspectRatio };
      return context;
    },
    async renderAsync() {
      const renderedSize = size;
      async function saveAsync(options) {
        savedImages.push({ ...renderedSize, ...options });
        return { uri: "file:///reduced.jpg" };
      }
      return { ...renderedSize, saveAsync, release: releaseImage };
    },
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return savedImages;
}

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [1600, 900, 1600, 900],
  [640, 480, 640, 480],
])("saves %i × %i as a JPEG of %i × %i", async (width, height, expectedWidth, expectedHeight) => {
  const savedImages = mockSourceImage({ width, height });

  await images.reduceImage("file:///a.heic");

  expect(savedImages).toEqual([
    { width: expectedWidth, height: expectedHeight, format: "jpeg", compress: 0.8 },
  ]);
});

test("releases the full-size bitmap as well as the resized one", async () => {
  mockSourceImage({ width: 4000, height: 3000 });
  releaseImage.mockClear();

  await images.reduceImage("file:///a.heic");

  expect(releaseImage).toHaveBeenCalledTimes(2);
});

test.each([
  [PICKER_RESULT, { uri: "file:///a.heic" }],
  [{ canceled: true, assets: null }, null],
])("maps the picker's result %j", async (result, expectedImage) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  expect(await images.pickImage()).toEqual(expectedImage);
});

test.each([
  [PICKER_RESULT, { uri: "file:///a.heic" }],
  [{ code: "ERR_FAILED", message: "Failed" }, null],
  [null, null],
])("maps Android's pending result %j", async (result, expectedImage) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await images.recoverPickedImage()).toEqual(expectedImage);
});
