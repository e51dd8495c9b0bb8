import { createContext, use } from 'react';
import type { Call, Reply } from '../networking/api';

export const SignedInMember = createContext<Reply<'/backoffice/me'>>({
  actor: '',
  name: '',
  role: 'Agent',
  mayCall: [],
});

/** The server says which calls a role allows, so the desk holds no list of its own. */
export function useMember() {
  const member = use(SignedInMember);
  return { ...member, may: (call: Call) => member.mayCall.includes(call) };
}
