import type { SupplierConfig } from '@smart-gas-meter/domain/wire/common';
import { publicApi } from '../client';

export const fetchSupplier = () => publicApi.get<SupplierConfig>('/config');
