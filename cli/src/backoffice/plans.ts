import type { SupplierPlan } from '@smart-gas-meter/domain/wire/supplierData';
import type { Command } from 'commander';
import { CommandError } from '../commandError';
import { callBackOffice, printJson, printTable } from './client';

interface PlanOptions {
  name?: string;
  benefit?: string[];
  lowBalance?: string;
  tax?: string;
  rate?: string;
  fixedMonthly?: string;
  from?: string;
}

const printPlans = (plans: SupplierPlan[]) =>
  printTable(
    plans.flatMap(plan =>
      plan.rates.map(rate => ({
        'plan': plan.id,
        'name': plan.name,
        'from': rate.validFrom,
        'per SCM': rate.ratePerScm,
        'fixed monthly': rate.fixedMonthly,
        'low balance': plan.lowBalanceDefault,
        'tax %': plan.taxPercent,
      })),
    ),
    'There are no plans. Make one with: smart-gas-meter plans set',
  );

async function setPlan(id: string, options: PlanOptions) {
  const { from: validFrom, rate: ratePerScm, fixedMonthly } = options;
  const given = [validFrom, ratePerScm, fixedMonthly].filter(Boolean).length;
  if (given === 1 || given === 2)
    throw new CommandError('Give --from, --rate and --fixed-monthly together.');
  const plan = await callBackOffice<SupplierPlan>('POST', '/backoffice/plans', {
    id,
    name: options.name,
    benefits: options.benefit,
    lowBalanceDefault: options.lowBalance,
    taxPercent: options.tax,
    rates: given ? [{ validFrom, ratePerScm, fixedMonthly }] : [],
  });
  printPlans([plan]);
}

export function addPlanCommands(program: Command): void {
  const plans = program
    .command('plans')
    .description('see and set plans and their dated rates');

  plans
    .command('list')
    .description('list every plan with its rates')
    .option('--json', 'print every field as JSON')
    .action(async ({ json }: { json?: boolean }) => {
      const reply = await callBackOffice<{ plans: SupplierPlan[] }>(
        'GET',
        '/backoffice/plans',
      );
      (json ? printJson : printPlans)(reply.plans);
    });

  plans
    .command('set')
    .description('make a plan, change its terms, or add a rate to it')
    .argument('<id>', "the supplier's code for the plan")
    .option('--name <name>', 'as customers see it')
    .option('--benefit <text...>', 'the whole list of benefits')
    .option('--low-balance <amount>', 'the default low-balance threshold')
    .option('--tax <percent>', 'the tax that its prices include')
    .option('--from <date>', 'the first day of the rate, as 2027-04-01')
    .option('--rate <amount>', 'the price of one SCM')
    .option('--fixed-monthly <amount>', 'the fixed charge for a month')
    .addHelpText(
      'after',
      '\nA new plan needs a name, a threshold and a rate that has begun. Later rates start\nafter today. Meters are sent each new rate, by network or by a phone sync.',
    )
    .action(setPlan);
}
