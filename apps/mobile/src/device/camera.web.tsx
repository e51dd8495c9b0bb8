import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { ViewfinderProps } from 'src/types/complaints';
import { phoneSwitches } from '../../web/phoneSwitches';

/** The simulated phone's camera always faces a meter on a wall. */
const SCENE = `data:image/svg+xml,${encodeURIComponent(`
<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 300 400">
  <path d="M0 0h300v400H0z" fill="#b9b2a5"/>
  <path d="M105 0v130M195 130V60h105" fill="none" stroke="#d9a821" stroke-width="18"/>
  <rect x="97" y="52" width="62" height="12" rx="6" fill="#c0392b"/>
  <rect x="60" y="120" width="180" height="190" rx="22" fill="#eef0f2" stroke="#8b929a" stroke-width="3"/>
  <rect x="84" y="150" width="132" height="54" rx="6" fill="#a9bba4"/>
  <text x="150" y="187" font-family="monospace" font-size="26" text-anchor="middle" fill="#1d271b">0412.75</text>
  <path d="M105 236h90M105 262h90M105 288h90" stroke="#59616a" stroke-width="16" stroke-dasharray="22 12"/>
</svg>`)}`;

async function loadScene() {
  const scene = document.createElement('img');
  scene.src = SCENE;
  await scene.decode();
  return scene;
}

async function photograph(scene: HTMLImageElement) {
  const film = document.createElement('canvas');
  film.width = scene.width;
  film.height = scene.height;
  film.getContext('2d')?.drawImage(scene, 0, 0);
  return film.toDataURL('image/jpeg');
}

export const askForCamera = async () =>
  phoneSwitches().cameraPermission === 'granted';

export const Viewfinder = ({ onShutter }: ViewfinderProps) => {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    void loadScene().then(scene => {
      setStarted(true);
      onShutter({ take: () => photograph(scene) });
    });
  }, [onShutter]);
  if (!started) return null;
  return (
    <Image
      source={{ uri: SCENE }}
      aria-hidden
      style={StyleSheet.absoluteFill}
    />
  );
};
