import { getGenericPassword, setGenericPassword } from "react-native-keychain";

import { secretStore } from "../../services/secretStore";

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: "KeystoreAESGCM_NoAuth" },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test("a secret has its own service, stays on this device and needs no biometrics", async () => {
  await secretStore.setSecret("heartwood.1.sessionToken", "token");

  expect(setGenericPassword).toHaveBeenCalledWith("heartwood", "token", {
    service: "heartwood.1.sessionToken",
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth",
  });
});

test("a missing secret is null", async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secretStore.getSecret("missing")).toBeNull();
});

test("a secret that cannot be decrypted is null", async () => {
  getGenericPassword.mockRejectedValue({ code: "E_INTERNAL_ERROR" });

  expect(await secretStore.getSecret("restored")).toBeNull();
});
