import { ActButton, offer } from '../../acts/ActButton';
import { removeMember, saveMember } from '../../acts/adminActs';
import { Loaded } from '../../common/Loaded';
import { PageTitle } from '../../common/PageTitle';
import { Table, type Columns } from '../../common/Table';
import { useApi } from '../../networking/api';
import type { Member } from '../../networking/records';
import { day } from '../../utils/format';

const COLUMNS: Columns<Member> = {
  'Name': member => member.name,
  'E-mail': member => member.email,
  'Role': member => member.role,
  'Added': member => day(member.addedAt),
  'Manage': {
    end: member =>
      offer({ Change: saveMember(member), Remove: removeMember(member) }),
  },
};

export const Staff = () => (
  <>
    <PageTitle
      title="Staff"
      note="Each signs in with a code sent to their e-mail address.">
      <ActButton act={saveMember()} look="main" />
    </PageTitle>
    <div className="panel stack">
      <Loaded query={useApi('get', '/backoffice/staff')}>
        {({ items }) => (
          <Table
            items={items}
            columns={COLUMNS}
            whenEmpty="There are no staff yet."
          />
        )}
      </Loaded>
    </div>
  </>
);
