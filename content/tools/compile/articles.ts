import { basename } from 'node:path';

import type { Field } from '../source/Field';
import type { Compilation } from './Compilation';
import type { IdKind } from './Ids';

/** The files of a folder, each with the id, title and summary that all of the library has. */
export function readArticles(folder: string, kind: IdKind, keys: string[], course: Compilation) {
  return course.source.yamlIn(folder).map((path): [Article, Field] => {
    const [id, root] = [basename(path, '.yaml'), course.source.yaml(path)];
    course.ids.declare(kind, id, root.allow(['title', 'summary', ...keys]));
    const title = course.prose(root.get('title'));
    return [{ id, title, summary: course.prose(root.get('summary')) }, root];
  });
}

export interface Article {
  id: string;
  title: string;
  summary: string;
}
