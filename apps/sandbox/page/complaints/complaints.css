.filter[aria-pressed='true'] {
  border-color: var(--accent-ink);
  color: var(--accent-ink);
  font-weight: 600;
}
.complaint-row {
  text-align: start;
}
.complaint-row .chips {
  justify-content: end;
  gap: 4px;
}
.complaint-file {
  display: grid;
  gap: 10px;
  margin-block: 4px 12px;
  padding: 12px;
  border-radius: 16px;
  background: var(--well);
  font-size: 13px;
}
.complaint-file .written {
  white-space: pre-wrap;
}
.complaint-file img {
  display: block;
  width: 72px;
  height: 72px;
  border-radius: 12px;
  object-fit: cover;
}
.complaint-file ol {
  display: grid;
  gap: 6px;
  margin: 0;
  padding-inline-start: 12px;
  border-inline-start: 2px solid var(--outline);
  list-style: none;
}
.complaint-file textarea {
  border-radius: 16px;
  background: var(--panel);
  color: inherit;
  font-family: inherit;
  resize: vertical;
}
