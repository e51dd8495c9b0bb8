import { useEffect, useRef } from 'react';
import { useLocation } from 'wouter';
import { Icon } from '../../common/Icon';
import { useShortcuts } from '../../hooks/useShortcuts';
import { searchPage } from '../../utils/places';

const leaveBox = () => document.querySelector('main')?.focus();

export function SearchBox() {
  const [location, navigate] = useLocation();
  const box = useRef<HTMLInputElement>(null);
  useShortcuts({ '/': () => box.current?.focus() });
  useEffect(() => {
    if (location === '/search') box.current?.focus();
  }, [location]);

  return (
    <form
      role="search"
      className="search"
      onSubmit={event => {
        event.preventDefault();
        const text = box.current?.value.trim();
        if (!text) return;
        leaveBox();
        navigate(searchPage(text));
      }}>
      <Icon name="search" />
      <input
        ref={box}
        type="search"
        aria-label="Search"
        placeholder="Mobile, consumer number, serial, name or reference"
        maxLength={254}
        onFocus={event => event.target.select()}
        onKeyDown={event => event.key === 'Escape' && leaveBox()}
      />
      <kbd aria-hidden="true">/</kbd>
    </form>
  );
}
