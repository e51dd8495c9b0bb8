import { ActButton, offer } from '../../acts/ActButton';
import { removeMember, saveMember } from '../../acts/staffActs';
import { Loaded } from '../../common/Loaded';
import { PageTitle } from '../../common/PageTitle';
import { Table, type Columns } from '../../common/Table';
import { useApi } from '../../networking/api';
import type { Member } from '../../networking/records';
import { day } from '../../utils/format';

const columnsFor = (staff: Member[]): Columns<Member> => ({
  'Name': member => member.name,
  'E-mail': member => member.email,
  'Role': member => member.role,
  'Added': member => day(member.addedAt),
  'Manage': {
    end: member =>
      offer({
        Change: saveMember(staff, member),
        Remove: removeMember(member),
      }),
  },
});

export function Staff() {
  const query = useApi('get', '/backoffice/staff');
  return (
    <>
      <PageTitle
        title="Staff"
        note="Each signs in with a code sent to their e-mail address.">
        {query.data && (
          <ActButton act={saveMember(query.data.items)} look="main" />
        )}
      </PageTitle>
      <div className="panel stack">
        <Loaded query={query}>
          {({ items }) => (
            <Table
              items={items}
              columns={columnsFor(items)}
              whenEmpty="There are no staff yet."
            />
          )}
        </Loaded>
      </div>
    </>
  );
}
