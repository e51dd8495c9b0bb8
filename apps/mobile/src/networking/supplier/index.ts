import type { SupplierConfig } from '@smart-gas-meter/domain/wire/common';
import type { PublicApi } from '../client';

export const fetchSupplier = (api: PublicApi) =>
  api.get<SupplierConfig>('/config');
