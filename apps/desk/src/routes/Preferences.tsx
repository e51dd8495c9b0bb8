import { Dialog } from '../common/Dialog';
import { Facts } from '../common/Facts';
import { Tabs } from '../common/Tabs';
import { useKept } from '../hooks/useKept';
import { inWords } from '../utils/format';
import { appearance, shortcutsOff } from '../utils/kept';

const KEYS = {
  'Search': <kbd>/</kbd>,
  'Go to a page': <kbd>1 to 8</kbd>,
  'Next complaint': <kbd>J</kbd>,
  'Previous complaint': <kbd>K</kbd>,
  'Take the complaint': <kbd>T</kbd>,
  'Write a reply': <kbd>R</kbd>,
  'Send the reply': <kbd>Ctrl + Enter</kbd>,
  'Leave a box or a dialog': <kbd>Esc</kbd>,
};

const SCHEMES = [null, 'light', 'dark'];

export function Preferences({ onClose }: { onClose(): void }) {
  const scheme = useKept(appearance);
  const areOn = !useKept(shortcutsOff);
  return (
    <Dialog title="Keys and colours" onDismiss={onClose}>
      <div className="stack">
        <Facts of={KEYS} />
        <label className="line">
          <input
            type="checkbox"
            checked={areOn}
            onChange={() => shortcutsOff.set(areOn ? 'yes' : null)}
          />
          Use single-key shortcuts
        </label>
        <div className="spread">
          <Tabs
            label="Colours"
            choices={SCHEMES}
            chosen={scheme}
            wordsOf={choice => inWords(choice ?? 'system')}
            onChoose={appearance.set}
          />
          <button className="button main" onClick={onClose}>
            Done
          </button>
        </div>
      </div>
    </Dialog>
  );
}
