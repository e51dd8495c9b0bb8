import type { Command } from 'commander';
import { addAuditCommands } from './audit';
import { addComplaintCommands } from './complaints';
import { addConsumerCommands } from './consumers';
import { addCreditCommands } from './credits';
import { addImportCommands } from './import/commands';
import { addInvoiceCommands } from './invoices';
import { addLinkCommands } from './links';
import { addMeterCommands } from './meters';
import { addPaymentCommands } from './payments';
import { addPlanCommands } from './plans';
import { addReadingCommands } from './readings';
import { addReconcileCommand } from './reconcile';
import { addStaffCommands } from './staff';

/** Each adds its commands to the program. They reach the server only through its API. */
export const backOfficeCommands: ((program: Command) => void)[] = [
  addImportCommands,
  addConsumerCommands,
  addPlanCommands,
  addReadingCommands,
  addMeterCommands,
  addAuditCommands,
  addInvoiceCommands,
  addPaymentCommands,
  addCreditCommands,
  addReconcileCommand,
  addComplaintCommands,
  addLinkCommands,
  addStaffCommands,
];
