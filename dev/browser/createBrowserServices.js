import { TextInput } from "react-native";

import { createConnectivity } from "./connectivity";
import { DatePicker } from "./DatePicker";
import { images } from "./images";
import { locale } from "./locale";
import { applyNativeLayoutBehavior } from "./nativeLayout";
import { secretStore } from "./secretStore";
import { createSqlite } from "./sqlite";

/** Stand-ins for what a browser lacks, in the shape of `createDeviceServices`. */
export function createBrowserServices(apiUrl) {
  applyNativeLayoutBehavior();
  return {
    apiUrl,
    connectivity: createConnectivity(apiUrl),
    DatePicker,
    haptics: { playSelection() {}, playSuccess() {}, playWarning() {} },
    images,
    locale,
    secretStore,
    SheetTextInput: TextInput,
    sqlite: createSqlite(),
  };
}
