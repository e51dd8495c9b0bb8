import { t } from 'src/i18n';
import { flashMessage } from 'src/utils/toast';

/** The preview has no share sheet, so the text goes to the clipboard. */
export async function shareText(_title: string, message: string) {
  await navigator.clipboard.writeText(message);
  flashMessage(t('common.copied'));
}
