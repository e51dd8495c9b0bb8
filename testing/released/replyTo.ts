import { createHash } from 'node:crypto';
import PDFDocument from 'pdfkit';

const FIGURE = /[−+]?₹?[\d,]+\.\d+/g;

/** A PDF holds glyph numbers, so its text is taken down as it is drawn. */
export async function withDrawnText(work) {
  const { text } = PDFDocument.prototype;
  const drawn = [];
  PDFDocument.prototype.text = function (line, ...placing) {
    drawn.push(line);
    return text.call(this, line, ...placing);
  };
  try {
    return { ...(await work()), drawn };
  } finally {
    PDFDocument.prototype.text = text;
  }
}

/** A reply as the fixture keeps it: JSON whole, an invoice by its figures, a photo by its hash. */
export async function replyTo(demo, { method, path, token, body: sent }) {
  const { status, headers, body, drawn } = await withDrawnText(() =>
    demo.call(method, path, { token, body: sent }),
  );
  if (!Buffer.isBuffer(body)) return { status, body };
  return headers.get('content-type') === 'application/pdf'
    ? { status, figures: drawn.join(' ').match(FIGURE) }
    : { status, sha256: createHash('sha256').update(body).digest('hex') };
}
