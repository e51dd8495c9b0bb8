import { useLayoutEffect, useRef, type ReactNode } from 'react';

interface DialogProps {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** The browser holds the focus inside, and gives it back at the end. */
export function Dialog({ title, onDismiss, children }: DialogProps) {
  const element = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = element.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);
  return (
    <dialog
      ref={element}
      aria-label={title}
      closedby="none"
      onKeyDown={event => {
        if (event.key !== 'Escape') return;
        event.preventDefault();
        onDismiss();
      }}>
      <h2>{title}</h2>
      {children}
    </dialog>
  );
}
