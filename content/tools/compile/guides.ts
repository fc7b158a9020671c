import type { Guide } from '../../../src/utils/course/library';
import { readArticles } from './articles';
import type { Compilation } from './Compilation';

const LAST = 1000;

export function readGuides(course: Compilation): Guide[] {
  const keys = ['order', 'body', 'handwriting', 'excerpt', 'source', 'links'];
  return readArticles('guides', 'guide', keys, course)
    .map(([article, root]) => ({
      article,
      root,
      order: root.optional('order')?.integer(1, LAST) ?? LAST,
    }))
    .sort((a, b) => a.order - b.order)
    .map(({ article, root }) => ({
      ...article,
      body: course.markdown(root.get('body')),
      handwriting: root
        .optional('handwriting')
        ?.items()
        .map(line => course.written(line)),
      excerpt: { ...course.phrase(root.get('excerpt')), source: course.prose(root.get('source')) },
      links: root.list('links').map(link => {
        const note = link.allow(['title', 'url', 'note']).optional('note');
        return {
          title: course.prose(link.get('title')),
          url: course.url(link.get('url')),
          note: note && course.prose(note),
        };
      }),
    }));
}
