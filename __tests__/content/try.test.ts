import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

function tryLines(input) {
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'content/tools/cli/try.ts'],
    { cwd: resolve(__dirname, '../..'), input, encoding: 'utf8' },
  );
  const replies = stdout.trimEnd().split('\n');
  return { replies: replies.map(line => JSON.parse(line)), stderr, status };
}

const line = (accepted, answer) => JSON.stringify({ accepted: [accepted], answer, why: 'ignored' });

test('each line gets its verdict, kinds and explanation', () => {
  const lines = [
    line('Я їм рибу', 'я їм риба'),
    line('Вчора', 'учора'),
    line('так', 'так\u2028'.repeat(1e5)),
  ];
  expect(tryLines(`\ufeff${lines.join('\r\n')}`)).toEqual({
    status: 0,
    stderr: '',
    replies: [
      { correct: false, kinds: ['case'], text: expect.stringContaining('-а becomes -у: ри́бу') },
      { correct: true, kinds: [], text: expect.stringContaining('Учо́ра means “yesterday”') },
      { correct: false, kinds: ['extra-word'], text: expect.stringContaining('300 characters') },
    ],
  });
});

test('a bad line gets an error that names it, and the next is still answered', () => {
  const bad = [
    '{oops',
    '',
    'null',
    '{"accepted":[],"answer":"я"}',
    '{"accepted":["я"]}',
    line('?', 'я'),
  ];
  const { replies, stderr, status } = tryLines(`${[...bad, line('я', 'я')].join('\n')}\n`);
  expect(replies).toEqual([
    ...bad.map((_, index) => ({ error: expect.stringMatching(`^Line ${index + 1} `) })),
    expect.objectContaining({ correct: true }),
  ]);
  expect(stderr).toMatch(/Line 5 .*"answer"/);
  expect(status).toBe(1);
});
