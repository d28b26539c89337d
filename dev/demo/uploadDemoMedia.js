import { Asset } from "expo-asset";

import { getMediaId, getMediaMimeType } from "../../domain/media";
import { DEMO_PHOTO_PATH, DEMO_RECORDING_PATH } from "./demoCaptures";

const DEMO_ASSETS = {
  [DEMO_PHOTO_PATH]: require("./media/ridge-trail.jpg"),
  [DEMO_RECORDING_PATH]: require("./media/jingle.wav"),
};

export async function uploadDemoMedia(apiUrl, sessionToken) {
  for (const [mediaPath, assetModule] of Object.entries(DEMO_ASSETS)) {
    const assetResponse = await fetch(Asset.fromModule(assetModule).uri);
    const blob = await assetResponse.blob();
    const body = new FormData();
    body.append("id", getMediaId(mediaPath));
    body.append("file", blob.slice(0, blob.size, getMediaMimeType(mediaPath)), "demo");

    const headers = { Authorization: `Bearer ${sessionToken}` };
    const response = await fetch(`${apiUrl}/media`, { method: "POST", headers, body });
    if (!response.ok) {
      throw new Error(`The upload of ${mediaPath} must have status 2xx, got ${response.status}`);
    }
  }
}
