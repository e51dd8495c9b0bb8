import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { Loaded } from '../common/Loaded';
import { useKept } from '../hooks/useKept';
import { SignedInMember } from '../hooks/useMember';
import { api, dataOf, useApi } from '../networking/api';
import { SignIn } from '../screens/SignIn';
import { supplier } from '../utils/format';
import { appearance, session } from '../utils/kept';
import { Workspace } from './Workspace';

async function readSupplier() {
  const { supplierName, currency, timeZone } = await dataOf(api.GET('/config'));
  Object.assign(supplier, { currency, timeZone });
  return supplierName;
}

export function Desk() {
  const isSignedIn = useKept(session) !== null;
  const scheme = useKept(appearance);
  const name = useQuery({
    queryKey: ['supplier'],
    queryFn: readSupplier,
    staleTime: 'static',
    meta: { isPublic: true },
  });
  const member = useApi('get', '/backoffice/me', {}, { enabled: isSignedIn });
  useLayoutEffect(() => {
    document.documentElement.style.colorScheme = scheme ?? '';
  }, [scheme]);

  if (name.data && isSignedIn && member.data) {
    return (
      <SignedInMember value={member.data}>
        <Workspace supplierName={name.data} />
      </SignedInMember>
    );
  }
  return (
    <main className="entrance stack">
      <Loaded query={name}>
        {supplierName =>
          isSignedIn ? (
            <Loaded query={member}>{() => null}</Loaded>
          ) : (
            <SignIn supplierName={supplierName} />
          )
        }
      </Loaded>
    </main>
  );
}
