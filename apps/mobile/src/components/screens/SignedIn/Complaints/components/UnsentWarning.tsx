import { useTranslation } from 'react-i18next';
import { unsentItems, wordsOf } from 'src/complaints/unsentItems';
import { Banner } from 'src/components/common';
import { useUnsent } from 'src/hooks';
import { categoryLook } from 'src/wording/complaintWords';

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
  const named = (title: string, words = '') =>
    words.trim()
      ? t('complaints.signOut.quoted', { title, words: excerpt(words) })
      : title;
  const lines = [
    ...unsentItems(unsent, []).map(({ state, category, words }) =>
      named(
        t('complaints.signOut.item', {
          title: category
            ? categoryLook(category).label
            : t('complaints.list.untitled'),
          state: t(`complaints.list.unsent.${state}.tag`),
        }),
        words,
      ),
    ),
    ...Object.values(unsent.notes).flatMap(note =>
      note?.text.trim() && !note.refused
        ? named(t('complaints.comment.label'), note.text)
        : [],
    ),
    ...unsent.outbox.flatMap(item =>
      item.kind === 'Report'
        ? []
        : named(t(`complaints.outbox.onItsWay.${item.kind}`), wordsOf(item)),
    ),
  ];
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="caution"
      title={t('complaints.signOut.title')}
      message={lines.join('\n')}
    />
  );
};

export default UnsentWarning;
