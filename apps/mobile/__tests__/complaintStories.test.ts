import assert from 'node:assert/strict';
import fc from 'fast-check';
import { complaintPages } from '../src/complaints/held';
import {
  onItsWayTo,
  unsentItems,
  wordsOf,
} from '../src/complaints/unsentItems';
import { http } from '../src/networking/client';
import { heldUnsent } from '../src/stores/complaintDrafts';
import {
  beginStory,
  nameIn,
  settle,
  shownComplaints,
} from './fixtures/complaintStory';
import { complaints } from './fixtures/standIn';

jest.mock('../src/utils/toast', () => ({ flashMessage() {} }));

const STORIES = Number(process.env.COMPLAINT_STORIES ?? 200);

const HOW_OFTEN = {
  write: 4,
  edit: 1,
  addPhoto: 3,
  discard: 1,
  send: 7,
  correct: 3,
  commentOrReopen: 4,
  look: 3,
  retry: 2,
  carry: 9,
  lateRequestsArrive: 1,
  kill: 2,
  sessionEnds: 1,
  staffAct: 3,
  linkEnds: 1,
  daysPass: 1,
};
const anEvent = fc.tuple(
  fc.constantFrom(
    ...Object.entries(HOW_OFTEN).flatMap(([name, times]) =>
      Array(times).fill(name),
    ),
  ),
  fc.nat(),
);

const raisedAs = name =>
  complaints.list.filter(({ description }) => nameIn(description) === name);
const timesIn = (texts, words) =>
  texts.filter(text => text?.includes(words)).length;
const wordsOnServer = () =>
  complaints.list.flatMap(({ description, history }) => [
    description,
    ...history.flatMap(({ note, before }) => [note, before?.description]),
  ]);

/** Holds what the list and each complaint's screen would say against what the server has. */
function checkScreens(meant, seen) {
  const unsent = heldUnsent();
  const listed = complaintPages().firstPage.peek()?.data.items ?? [];
  const cards = unsentItems(unsent, listed);
  const shown = shownComplaints();
  const arrived = wordsOnServer();
  for (const { state, words } of cards) {
    seen.add(state);
    if (state !== 'unconfirmed')
      assert(
        !arrived.includes(words),
        `"${words}" arrived, but is called ${state}`,
      );
    if (state === 'notSent') assert.equal(raisedAs(nameIn(words)).length, 0);
  }
  const names = [
    ...cards.map(card => card.words),
    ...shown.map(one => one.description),
  ].map(nameIn);
  for (const name of meant.reports.keys()) {
    const { length } = raisedAs(name);
    assert(length <= 1, `${name} was raised twice`);
    assert(length === 1 || names.includes(name), `${name} is nowhere`);
  }
  for (const complaint of shown) {
    const timeline = [
      ...complaint.history.map(({ note }) => note),
      ...onItsWayTo(unsent, complaint).map(wordsOf),
    ].filter(Boolean);
    assert.equal(
      new Set(timeline).size,
      timeline.length,
      `${timeline} repeats itself`,
    );
  }
  for (const { refusal } of [...unsent.drafts, ...unsent.refusedPhotos])
    seen.add(refusal);
  for (const note of Object.values(unsent.notes)) seen.add(note?.refused?.code);
  for (const { kind } of unsent.outbox) seen.add(kind);
}

function checkEnding({ reports, notes, photos, correctedTooLate }) {
  const unsent = heldUnsent();
  assert.equal(unsent.outbox.length, 0, 'The outbox is stuck');
  assert.equal(complaints.list.length, reports.size);
  for (const [name, details] of reports) {
    const [complaint] = raisedAs(name);
    assert(complaint, `${name} was never raised`);
    if (correctedTooLate.has(name)) continue;
    for (const field of ['meterId', 'category', 'description'])
      assert.equal(complaint[field], details[field]);
  }
  const notesKept = [
    ...wordsOnServer(),
    ...Object.values(unsent.notes).map(note => note?.refused && note.text),
  ];
  for (const words of notes) assert.equal(timesIn(notesKept, words), 1, words);
  const photosKept = [
    ...complaints.list
      .flatMap(({ photoUrls }) => photoUrls)
      .map(url => complaints.uploads.get(url.split('/').pop()).body.uri),
    ...unsent.refusedPhotos.map(({ name }) => `${name}.jpg`),
  ];
  for (const name of photos)
    assert.equal(timesIn(photosKept, `${name}.jpg`), 1, name);
}

test(
  `in ${STORIES} stories, each report becomes exactly one complaint and the screen is never wrong about it`,
  async () => {
    const server = http.defaults.adapter;
    const seen = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.array(anEvent, { minLength: 20, maxLength: 50 }),
        async story => {
          const { events, meant, finish } = beginStory(server);
          for (const [name, number] of story) {
            await events[name](number);
            await settle();
            checkScreens(meant, seen);
          }
          await finish();
          checkScreens(meant, seen);
          checkEnding(meant);
        },
      ),
      { seed: 1, numRuns: STORIES, unbiased: true, endOnFailure: true },
    );
    expect([...seen]).toEqual(
      expect.arrayContaining([
        ...['notSent', 'correctionNotSent', 'unconfirmed', 'refused'],
        ...['Report', 'Correction', 'Comment', 'Reopening', 'Photo'],
        ...['MeterNotFound', 'ComplaintNotOpen', 'PhotoUnreadable'],
      ]),
    );
  },
  STORIES * 200,
);
