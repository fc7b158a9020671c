import {
  EMPTY_OUTBOX,
  MAX_PER_DAY,
  MAX_WAITING,
  withoutReport,
  withReport,
} from '../../../src/utils/reports/outbox';
import { reportOf } from '../../support/reports';

const DAY = 86_400_000;
const filled = (count, now, outbox = EMPTY_OUTBOX) =>
  Array.from({ length: count }, () => reportOf()).reduce(
    (box, each) => withReport(box, each, now),
    outbox,
  );

test("sent reports count towards the day's limit, until the clock has moved a day either way", () => {
  const full = filled(MAX_PER_DAY, 5 * DAY);
  const sent = full.waiting.reduce((box, { id }) => withoutReport(box, id), full);
  expect(sent.waiting).toEqual([]);
  expect(() => filled(1, 6 * DAY - 1, sent)).toThrow('reports a day');
  for (const now of [4 * DAY, 6 * DAY]) expect(filled(1, now, sent).madeAt).toEqual([now]);
});

test('a device that stays offline holds only so many', () => {
  const full = { ...EMPTY_OUTBOX, waiting: Array(MAX_WAITING).fill(reportOf()) };
  expect(() => filled(1, 0, full)).toThrow('waiting to be sent');
});
