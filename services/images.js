import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import { getResizeTarget, JPEG_QUALITY } from "../domain/images";

/** Opens the system's photo picker, which needs no permission. Resolves to null on cancel. */
async function pickImage() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  return canceled ? null : { uri: assets[0].uri };
}

/** Resolves to the photo that was picked while Android had destroyed the activity, or to null. */
async function recoverPickedImage() {
  const result = await getPendingResultAsync();
  return result?.assets ? { uri: result.assets[0].uri } : null;
}

/** Writes a JPEG without EXIF data to the cache directory. */
async function reduceImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded image is measured.
  const sourceImage = await context.renderAsync();
  let resizedImage;
  try {
    const resizeTarget = getResizeTarget(sourceImage);
    if (resizeTarget) resizedImage = await context.resize(resizeTarget).renderAsync();
    const image = resizedImage ?? sourceImage;
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: result.uri };
  } finally {
    context.release();
    sourceImage.release();
    resizedImage?.release();
  }
}

export const images = { pickImage, recoverPickedImage, reduceImage };
