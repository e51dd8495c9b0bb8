import { STAFF } from '../../src/demoTerms';
import { Card } from '../parts/Card';
import { Copyable } from '../parts/Copyable';

export const StaffCard = () => (
  <Card title="Staff desk" note="Sign-in codes come to the inbox">
    <div className="rows">
      {STAFF.map(({ email, role }) => (
        <div key={email} className="row unbroken">
          <Copyable text={email} />
          <span className="soft">{role}</span>
        </div>
      ))}
      <div className="row unbroken">
        Callers, complaints and money
        <a className="chip main" href="/desk/" target="_blank">
          Open the desk
        </a>
      </div>
    </div>
  </Card>
);
