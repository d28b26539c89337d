import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Linking } from "react-native";

/** The live picture. After `onReady`, `ref.current.takePhoto()` resolves to `{uri}` of a cache file. */
function CameraPreview({ ref, facing, onReady, onError, style }) {
  const viewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await viewRef.current.takePictureAsync();
      return { uri };
    },
  }));

  return (
    <CameraView
      facing={facing}
      flash="auto"
      onCameraReady={onReady}
      onMountError={onError}
      ref={viewRef}
      responsiveOrientationWhenOrientationLocked
      style={style}
    />
  );
}

export const camera = {
  CameraPreview,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
