import { useAccount } from "../../context/account";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { createCapture } from "../../storage/captures";
import { useDatabaseMutation } from "../common/useDatabaseMutation";

/** Reduces and stores the image at `uri`, and resolves to the fields of its capture. */
export async function prepareImageCapture(uri, { images, mediaStore }) {
  const reducedImage = await images.reduceImage(uri);
  const mediaPath = await mediaStore.saveFile({ uri: reducedImage.uri, extension: "jpg" });
  return { kind: "image", mediaPath };
}

export function useImageCapture({ onCaptured }) {
  const { mediaStore } = useAccount();
  const { haptics, images } = useServices();
  const runCreate = useDatabaseMutation(createCapture);

  /** `getImage` resolves to `{uri}`, or to null if the user cancels. */
  async function captureImage(getImage) {
    try {
      const image = await getImage();
      if (!image) return;
      await runCreate(await prepareImageCapture(image.uri, { images, mediaStore }));
      haptics.playSuccess();
      onCaptured();
    } catch (error) {
      showToast({ message: error.userMessage ?? "Couldn't save that photo." });
    }
  }

  return { captureImage, captureFromGallery: () => captureImage(images.pickImage) };
}
