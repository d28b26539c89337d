import { JPEG_QUALITY, MAX_IMAGE_SIDE_PX } from "../../domain/images";
import { pickBrowserFile } from "./filePicker";

async function pickImage() {
  const file = await pickBrowserFile("image/*");
  return file && { uri: URL.createObjectURL(file) };
}

async function reduceImage(uri) {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext("2d").drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob) };
}

export const images = { pickImage, recoverPickedImage: async () => null, reduceImage };
