import { createContext, use, useState, type ReactNode } from 'react';
import { useMember } from '../hooks/useMember';
import type { Act } from './act';
import { ActDialog } from './ActDialog';

const BeginAct = createContext<(act: Act) => void>(() => {});

/** Holds the dialog above the pages, since an act often removes the row that began it. */
export function ActHost({ children }: { children: ReactNode }) {
  const [act, setAct] = useState<Act>();
  return (
    <BeginAct value={setAct}>
      {children}
      {act && <ActDialog act={act} onClose={() => setAct(undefined)} />}
    </BeginAct>
  );
}

interface ActButtonProps {
  act: Act;
  look?: 'main' | 'plain' | 'small';
  children?: string;
}

export function ActButton({
  act,
  look = 'small',
  children = act.title,
}: ActButtonProps) {
  const begin = use(BeginAct);
  return (
    useMember().may(act.call) && (
      <button className={`button ${look}`} onClick={() => begin(act)}>
        {children}
      </button>
    )
  );
}

/** Buttons for a table's cell, by their words. */
export const offer = (acts: Record<string, Act | false>) => (
  <div className="line">
    {Object.entries(acts).map(
      ([words, act]) =>
        act && (
          <ActButton key={words} act={act}>
            {words}
          </ActButton>
        ),
    )}
  </div>
);
