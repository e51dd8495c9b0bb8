import { useState } from 'react';
import { Link, useLocation } from 'wouter';
import flame from '../assets/flame.svg';
import { Icon } from '../common/Icon';
import { useMember } from '../hooks/useMember';
import { useShortcuts } from '../hooks/useShortcuts';
import { api } from '../networking/api';
import { session } from '../utils/kept';
import { Preferences } from './Preferences';
import { SECTIONS } from './sections';

export function Rail({ supplierName }: { supplierName: string }) {
  const { name, role, may } = useMember();
  const [location, navigate] = useLocation();
  const [showsPreferences, setShowsPreferences] = useState(false);
  const sections = SECTIONS.filter(({ call }) => may(call));
  useShortcuts({
    '?': () => setShowsPreferences(true),
    ...Object.fromEntries(
      sections.map(({ path }, index) => [index + 1, () => navigate(path)]),
    ),
  });

  async function signOut() {
    // If the server cannot be told, the session lapses by itself.
    await api.POST('/backoffice/auth/sign-out').catch(() => {});
    session.set(null);
    navigate('/search');
  }

  return (
    <nav className="rail" aria-label="Desk">
      <p className="brand">
        <img src={flame} alt="" width={32} height={32} />
        <b>{supplierName}</b>
      </p>
      {sections.map((section, index) => (
        <Link
          key={section.path}
          href={section.path}
          className="choice"
          title={`Key ${index + 1}`}
          aria-current={location.startsWith(section.path) && 'page'}>
          <Icon name={section.icon} />
          {section.name}
          {section.Tally && <section.Tally />}
        </Link>
      ))}
      <div className="member">
        <b>{name}</b>
        <p className="soft">{role}</p>
      </div>
      <button className="choice" onClick={() => setShowsPreferences(true)}>
        Keys and colours<kbd aria-hidden="true">?</kbd>
      </button>
      <button className="choice" onClick={signOut}>
        Sign out
      </button>
      {showsPreferences && (
        <Preferences onClose={() => setShowsPreferences(false)} />
      )}
    </nav>
  );
}
