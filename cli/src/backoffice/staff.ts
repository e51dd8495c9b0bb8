import {
  STAFF_ROLES,
  type StaffAction,
  type StaffMember,
} from '@smart-gas-meter/domain/wire/staff';
import { Argument, type Command } from 'commander';
import { CommandError } from '../commandError';
import {
  callBackOffice,
  giveReason,
  listFromBackOffice,
  printable,
  printTable,
} from './client';

const STAFF = '/backoffice/staff';
const MOST_ACTIONS_SHOWN = 200;

const listStaff = async () =>
  (await callBackOffice<{ items: StaffMember[] }>('GET', STAFF)).items;

function addMemberCommands(staff: Command): void {
  staff
    .command('list')
    .description('list the members of staff')
    .action(async () =>
      printTable(
        (await listStaff()).map(({ name, email, role }) => ({
          name,
          email,
          role,
        })),
        'There are no staff yet.',
      ),
    );

  staff
    .command('add')
    .description("add a member, or change a member's name or role")
    .argument('<email>')
    .argument('<name>')
    .addArgument(new Argument('<role>').choices(STAFF_ROLES))
    .action(async (email: string, name: string, role: string) => {
      const member = await callBackOffice<StaffMember>('POST', STAFF, {
        email,
        name,
        role,
      });
      console.log(`${member.email} can sign in at /desk/ as ${member.role}.`);
    });

  staff
    .command('remove')
    .description('remove a member, and end their sessions at once')
    .argument('<email>')
    .action(async (typed: string) => {
      const email = typed.trim().toLowerCase();
      const member = (await listStaff()).find(one => one.email === email);
      if (!member)
        throw new CommandError(`${printable(email)} is not a member of staff.`);
      await callBackOffice('DELETE', `${STAFF}/${member.id}`);
      console.log(`${member.email} is removed.`);
    });
}

export function addStaffCommands(program: Command): void {
  program
    .option('--why <reason>', 'the reason for a change, for the action log')
    .on('option:why', giveReason);

  addMemberCommands(
    program.command('staff').description('manage who may use the desk'),
  );

  program
    .command('actions')
    .description(`list the last ${MOST_ACTIONS_SHOWN} back-office changes`)
    .option('--by <email>', 'only those of one member, or of "key"')
    .option(
      '--subject <text>',
      'only those on one consumer number, serial or reference',
    )
    .action(async (filter: { by?: string; subject?: string }) => {
      const actions = await listFromBackOffice<StaffAction>(
        '/backoffice/actions',
        filter,
        MOST_ACTIONS_SHOWN,
      );
      printTable(
        actions.map(({ at, by, what, subject, record, outcome, why }) => ({
          at,
          by,
          what,
          subject,
          record,
          outcome,
          why,
        })),
        'No change is logged.',
      );
    });
}
