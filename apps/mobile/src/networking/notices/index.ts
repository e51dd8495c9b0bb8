import type { NoticeList } from '@smart-gas-meter/domain/wire/notices';
import type { AccountApi } from '../client';

export const fetchNotices = async (api: AccountApi) =>
  (await api.get<NoticeList>('/notices')).notices;

export const markNoticesSeen = (api: AccountApi, ids: string[]) =>
  api.post('/notices/seen', { ids });
