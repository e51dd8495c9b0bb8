import type { StaffRole } from '@smart-gas-meter/domain/wire/staff';
import { Facts } from '../common/Facts';
import { api, because } from '../networking/api';
import type { Member } from '../networking/records';
import { act, WHY } from './act';

const ROLES: Record<StaffRole, string> = {
  Agent: 'Agent: callers, complaints, moves and meters',
  Finance: 'Finance: also money and exports',
  Admin: 'Admin: also staff, plans and imports',
};

/** The call would change whoever has the address, so it must be the right member's or nobody's. */
function addressProblem(typed: string, staff: Member[], member?: Member) {
  const holder = staff.find(({ email }) => email === typed.toLowerCase());
  if (holder?.id === member?.id) return undefined;
  return holder
    ? `${holder.name} has this address.`
    : 'For a new address, add a member and remove this one.';
}

export const saveMember = (staff: Member[], member?: Member) =>
  act({
    title: member ? `Change ${member.name}` : 'Add a member',
    call: 'POST /backoffice/staff',
    fields: {
      name: { label: 'Name', initial: member?.name },
      email: {
        label: 'E-mail address',
        type: 'email',
        initial: member?.email,
        problem: typed => addressProblem(typed, staff, member),
      },
      role: { label: 'Role', choices: ROLES, initial: member?.role },
      why: WHY,
    },
    effect: ({ name, email, role }) => (
      <Facts
        of={{
          'Name': name,
          'Codes go to': email,
          'Role': ROLES[role as StaffRole],
        }}
      />
    ),
    confirm: 'Save',
    async run({ name, email, role, why }) {
      await api.POST('/backoffice/staff', {
        body: { name, email, role: role as StaffRole },
        headers: because(why),
      });
      return `${name} can sign in as ${role}.`;
    },
  });

export const removeMember = ({ id, name, email }: Member) =>
  act({
    title: `Remove ${name}`,
    call: 'DELETE /backoffice/staff/{id}',
    fields: { why: WHY },
    effect: () =>
      `${email} is signed out at once, and cannot sign in again. What they did stays in the action log.`,
    confirm: 'Remove',
    async run({ why }) {
      await api.DELETE('/backoffice/staff/{id}', {
        params: { path: { id } },
        headers: because(why),
      });
      return `${name} is removed.`;
    },
  });
