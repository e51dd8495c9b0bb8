import { useEffect, useRef } from 'react';
import { Redirect, Route, Switch, useLocation } from 'wouter';
import { ActHost } from '../acts/ActButton';
import { CrashGuard } from '../common/CrashGuard';
import { useMember } from '../hooks/useMember';
import { LeakAlert } from '../screens/Complaints/LeakAlert';
import { SearchBox } from '../screens/Search/SearchBox';
import { SupplyScreen } from '../screens/Supply';
import { Rail } from './Rail';
import { SECTIONS } from './sections';

export function Workspace({ supplierName }: { supplierName: string }) {
  const { may } = useMember();
  const [, section] = useLocation()[0].split('/');
  const main = useRef<HTMLElement>(null);
  // Tab goes on from the new page, unless that page has placed the focus itself.
  useEffect(() => {
    if (!document.activeElement?.closest('main, [role=search]'))
      main.current?.focus();
  }, [section]);

  return (
    <ActHost>
      <div className="workspace">
        <Rail supplierName={supplierName} />
        <header className="top">
          <SearchBox />
          <LeakAlert supplierName={supplierName} />
        </header>
        <main key={section} ref={main} tabIndex={0} className="page stack">
          <CrashGuard>
            <Switch>
              <Route<{
                meterId: string;
              }> path="/supplies/:meterId/:tab?/:reference?">
                {params => <SupplyScreen key={params.meterId} {...params} />}
              </Route>
              {SECTIONS.filter(({ call }) => may(call)).map(
                ({ path, Screen }) => (
                  <Route key={path} path={`${path}/:chosen?`}>
                    <Screen />
                  </Route>
                ),
              )}
              <Redirect to="/search" replace />
            </Switch>
          </CrashGuard>
        </main>
      </div>
    </ActHost>
  );
}
