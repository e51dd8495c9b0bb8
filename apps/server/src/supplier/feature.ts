import type { SupplierConfig } from '@smart-gas-meter/domain/wire/common';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import type { Feature } from '../feature';

const supplierConfigSchema = z.object({
  supplierName: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  utcOffsetMinutes: z.number(),
  helpline: z.string(),
  escalationContact: z.string(),
  privacyPolicyUrl: z.string().optional(),
}) satisfies z.ZodType<SupplierConfig>;

export const supplierFeature: Feature = {
  name: 'supplier',
  routes(api, { settings, clock }) {
    api.get(
      '/config',
      {
        config: { access: 'public' },
        schema: {
          summary: "The supplier's name, helpline, currency and zone",
          response: { 200: supplierConfigSchema },
        },
      },
      () => ({
        supplierName: settings.SUPPLIER_NAME,
        currency: settings.CURRENCY,
        timeZone: settings.TIME_ZONE,
        utcOffsetMinutes: IANAZone.create(settings.TIME_ZONE).offset(
          clock.now().getTime(),
        ),
        helpline: settings.HELPLINE,
        escalationContact: settings.ESCALATION_CONTACT,
        privacyPolicyUrl: settings.PRIVACY_POLICY_URL,
      }),
    );
  },
};
