import { useTranslation } from 'react-i18next';
import { unsentItems, wordsOf } from 'src/complaints/unsentItems';
import { Banner } from 'src/components/common';
import { useUnsent } from 'src/hooks';
import { unsentTitle } from 'src/wording/complaintWords';

const EXCERPT_LENGTH = 40;

function excerpt(words: string) {
  const characters = Array.from(words.trim().replace(/\s+/g, ' '));
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…`
    : characters.join('');
}

/** Names all that a sign-out would erase unsent. Draws nothing if there is none. */
const UnsentWarning = () => {
  const { t } = useTranslation();
  const unsent = useUnsent();
  const line = (title: string, words = '') =>
    words.trim()
      ? t('complaints.signOut.quoted', { title, words: excerpt(words) })
      : title;
  const lines = new Set([
    ...unsentItems(unsent, []).map(({ category, words }) =>
      line(unsentTitle(category), words),
    ),
    ...Object.values(unsent.notes)
      .filter(note => note?.text.trim() && !note.refused)
      .map(note => line(t('complaints.comment.label'), note?.text)),
    // What has no complaint yet is part of a report above.
    ...unsent.outbox
      .filter(({ about }) => about.id)
      .map(item =>
        line(t(`complaints.outbox.onItsWay.${item.kind}`), wordsOf(item)),
      ),
  ]);
  if (lines.size === 0) return null;
  return (
    <Banner
      tone="caution"
      title={t('complaints.signOut.title')}
      message={Array.from(lines, text => `• ${text}`).join('\n')}
    />
  );
};

export default UnsentWarning;
