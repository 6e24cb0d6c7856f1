import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../camera';
import { convertPhotos } from './convertPhotos';

export function createCamera(): Camera {
  const cameraRef = createRef<CameraView>();

  function Viewfinder({ onReady, onError }: ViewfinderProps) {
    return (
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        facing="back"
        ratio="4:3"
        onCameraReady={onReady}
        onMountError={onError}
      />
    );
  }

  return {
    Viewfinder,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync();
      const [image] = await convertPhotos(photo ? [photo.uri] : []);
      if (!image) throw new Error('takePhoto needs a mounted Viewfinder');
      return image;
    },
  };
}
