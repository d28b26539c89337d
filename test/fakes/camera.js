import { useEffect, useImperativeHandle } from "react";

function CameraPreview({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: "file:///cache/photo.jpg" }) }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return null;
}

export function createFakeCamera() {
  return {
    CameraPreview,
    hasPermission: jest.fn(async () => true),
    openSettings: jest.fn(),
    requestPermission: jest.fn(async () => true),
  };
}
