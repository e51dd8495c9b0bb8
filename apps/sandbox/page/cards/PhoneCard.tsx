import { useSyncExternalStore } from 'react';
import { Card } from '../parts/Card';
import { Toggle } from '../parts/Toggle';

/** The preview reads the phone's switches here; one that is missing is in its normal position. */
const STORAGE_KEY = 'sandbox:phone';

const SWITCHES: [label: string, name: string, value: unknown][] = [
  ['Airplane mode', 'airplane', true],
  ['Bluetooth switched off', 'radioOn', false],
  ['Bluetooth permission denied', 'bluetoothPermission', 'denied'],
  ['Link drops after a token is written', 'dropLinkAfterWrite', true],
  ['Camera permission denied', 'cameraPermission', 'denied'],
  ['Large text', 'fontScale', 2],
];

function watchStorage(listener: () => void) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function PhoneCard({ onRestart }: { onRestart(): void }) {
  const stored = useSyncExternalStore(watchStorage, () =>
    localStorage.getItem(STORAGE_KEY),
  );
  const switches: Record<string, unknown> = JSON.parse(stored ?? '{}');

  function set(name: string, value: unknown) {
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ ...switches, [name]: value }),
    );
    // The browser tells every frame but the one that wrote.
    window.dispatchEvent(new Event('storage'));
  }

  return (
    <Card title="Phone">
      <div className="rows">
        {SWITCHES.map(([label, name, value]) => (
          <Toggle
            key={name}
            label={label}
            on={switches[name] === value}
            onChange={on => set(name, on ? value : undefined)}
          />
        ))}
        <div className="row unbroken">
          Kill the app and open it again
          <button type="button" className="chip" onClick={onRestart}>
            Restart
          </button>
        </div>
      </div>
    </Card>
  );
}
