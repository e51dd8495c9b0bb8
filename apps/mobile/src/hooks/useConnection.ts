import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchConnection } from 'src/device/connection';

const useConnection = create(() => ({ online: true, inFront: true }));

export const useOnline = () => useConnection(state => state.online);

/** False while another app covers ours. */
export const useInFront = () => useConnection(state => state.inFront);

export function useConnectionWatch() {
  useEffect(
    () => watchConnection(online => useConnection.setState({ online })),
    [],
  );
  useEffect(() => {
    const watch = AppState.addEventListener('change', state =>
      useConnection.setState({ inFront: state !== 'background' }),
    );
    return () => watch.remove();
  }, []);
}
