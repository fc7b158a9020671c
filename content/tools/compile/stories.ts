import type { Unit } from '../../../src/utils/course/lesson';
import type { Story } from '../../../src/utils/course/library';
import { readArticles } from './articles';
import type { Compilation } from './Compilation';
import { outlineAfter, type Use } from './outline';

/** The stories in the order of their units, and the Ukrainian that each expects to be known. */
export function readStories(units: Unit[], course: Compilation) {
  const read = readArticles('stories', 'story', ['unit', 'paragraphs'], course)
    .map(([article, root]) => {
      const paragraphs = root
        .get('paragraphs')
        .items()
        .map(field => ({ field, written: course.written(field) }));
      const story: Story = {
        ...article,
        unitId: course.ids.refer('unit', root.get('unit')),
        paragraphs: paragraphs.map(({ written }) => written),
      };
      const uses = paragraphs.map(({ field, written }): Use => ({
        field,
        text: written.uk,
        as: 'phrases',
      }));
      return { story, outline: outlineAfter(story, root, uses, units) };
    })
    .sort((a, b) => a.outline.unitOrder - b.outline.unitOrder);
  return {
    stories: read.map(({ story }) => story),
    storyOutlines: read.map(({ outline }) => outline),
  };
}
