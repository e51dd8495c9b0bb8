import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Shutter, ViewfinderProps } from 'src/types/complaints';

/** Asks only while the system will still put the question. */
export async function askForCamera(): Promise<boolean> {
  const status = VisionCamera.cameraPermissionStatus;
  return status === 'not-determined'
    ? VisionCamera.requestCameraPermission()
    : status === 'authorized';
}

/** Fills its parent with what the back camera sees. With no such camera it stays empty. */
export const Viewfinder = ({ active, onShutter, onFault }: ViewfinderProps) => {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    quality: 0.8,
  });
  if (!device) return null;

  const shutter: Shutter = {
    async take(flash) {
      const flashMode = device.hasFlash ? flash : 'off';
      const { filePath } = await output.capturePhotoToFile({ flashMode }, {});
      return `file://${encodeURI(filePath)}`;
    },
  };
  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={active}
      // Android's default surface can be neither clipped nor slid with a sheet.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => onShutter(shutter)}
      onStopped={() => onShutter(null)}
      onError={onFault}
      style={StyleSheet.absoluteFill}
    />
  );
};
