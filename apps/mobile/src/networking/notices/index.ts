import type { NoticeList } from '@smart-gas-meter/domain/wire/notices';
import { accountApi } from '../client';

export const fetchNotices = async () =>
  (await accountApi.get<NoticeList>('/notices')).notices;

export const markNoticesSeen = (ids: string[]) =>
  accountApi.post('/notices/seen', { ids });
