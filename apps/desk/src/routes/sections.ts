import type { ComponentType } from 'react';
import type { IconName } from '../assets/icons';
import type { Call } from '../networking/api';
import { ActionLog } from '../screens/Admin/ActionLog';
import { Plans } from '../screens/Admin/Plans';
import { Staff } from '../screens/Admin/Staff';
import { Complaints } from '../screens/Complaints';
import { WaitingTally } from '../screens/Complaints/WaitingTally';
import { Exports } from '../screens/Files/Exports';
import { Uploads } from '../screens/Files/Uploads';
import { Search } from '../screens/Search';
import { Work } from '../screens/Work';

interface Section {
  name: string;
  icon: IconName;
  path: string;
  Screen: ComponentType;
  Tally?: ComponentType;
  /** It is offered to those who may make this call. */
  call: Call;
}

export const SECTIONS: Section[] = [
  {
    name: 'Find a caller',
    icon: 'search',
    path: '/search',
    Screen: Search,
    call: 'GET /backoffice/consumers',
  },
  {
    name: 'Complaints',
    icon: 'complaint',
    path: '/complaints',
    Screen: Complaints,
    Tally: WaitingTally,
    call: 'GET /backoffice/complaints',
  },
  {
    name: 'Needs a person',
    icon: 'flag',
    path: '/work',
    Screen: Work,
    call: 'GET /backoffice/undelivered-credit',
  },
  {
    name: 'Plans',
    icon: 'plan',
    path: '/plans',
    Screen: Plans,
    call: 'GET /backoffice/plans',
  },
  {
    name: 'Exports',
    icon: 'download',
    path: '/exports',
    Screen: Exports,
    call: 'GET /backoffice/exports/payments',
  },
  {
    name: 'Uploads',
    icon: 'upload',
    path: '/uploads',
    Screen: Uploads,
    call: 'POST /backoffice/settlements/{id}/compare',
  },
  {
    name: 'Staff',
    icon: 'person',
    path: '/staff',
    Screen: Staff,
    call: 'GET /backoffice/staff',
  },
  {
    name: 'Action log',
    icon: 'clock',
    path: '/actions',
    Screen: ActionLog,
    call: 'GET /backoffice/actions',
  },
];
