import { createFakeAiProvider } from "../fakes/aiProvider";
import { createConnectivity } from "./connectivity";
import { DatePicker } from "./DatePicker";
import { createDeviceCalendar } from "./deviceCalendar";
import { exportFiles } from "./exportFiles";
import { applyBrowserFontScale } from "./fontScale";
import { images } from "./images";
import { importFiles } from "./importFiles";
import { createIncomingShares } from "./incomingShares";
import { locale } from "./locale";
import { audio, camera } from "./mediaDevices";
import { mediaFiles } from "./mediaFiles";
import { applyNativeLayoutBehavior } from "./nativeLayout";
import { createNotifier } from "./notifier";
import { secretStore } from "./secretStore";
import { sharing } from "./sharing";
import { SheetTextInput } from "./SheetTextInput";
import { createSqlite } from "./sqlite";

/** Stand-ins for what a browser lacks, in the shape of `createDeviceServices`. */
export function createBrowserServices(apiUrl) {
  applyNativeLayoutBehavior();
  applyBrowserFontScale();
  return {
    aiProvider: createFakeAiProvider(),
    apiUrl,
    audio,
    backgroundTask: { registerTask() {} },
    camera,
    connectivity: createConnectivity(apiUrl),
    DatePicker,
    deviceCalendar: createDeviceCalendar(),
    exportFiles,
    haptics: { playSelection() {}, playSuccess() {}, playWarning() {} },
    images,
    importFiles,
    incomingShares: createIncomingShares(),
    locale,
    notifier: createNotifier(),
    mediaFiles,
    secretStore,
    sharing,
    SheetTextInput,
    sqlite: createSqlite(),
    systemAppearance: { applyAppearance() {} },
  };
}
