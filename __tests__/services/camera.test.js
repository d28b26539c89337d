import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { createRef } from "react";

import { camera } from "../../services/camera";

const mockTakePicture = jest.fn(async () => ({ uri: "file:///photo.jpg", width: 4000 }));

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return <View {...props} testID="camera" />;
  }
  return { Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView };
});

test("takes a photo without skipProcessing, which can leave it rotated", async () => {
  const ref = createRef();
  render(<camera.CameraPreview ref={ref} />);

  const photo = await ref.current.takePhoto();

  expect(photo).toEqual({ uri: "file:///photo.jpg" });
  expect(mockTakePicture).toHaveBeenCalledWith();
});

test.each([
  ["cameraReady", "onReady"],
  ["mountError", "onError"],
])("passes the native %s event to %s", (eventName, propName) => {
  const listener = jest.fn();
  render(<camera.CameraPreview {...{ [propName]: listener }} />);

  fireEvent(screen.getByTestId("camera"), eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports a denied permission", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: "denied" });

  expect(await camera.requestPermission()).toBe(false);
});
