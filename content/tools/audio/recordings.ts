import { join } from 'node:path';

import { digest } from '../files';
import type { Field } from '../source/Field';
import type { SourceFolder } from '../source/SourceFolder';
import { type Speech, splitVoice, toSpoken } from './speech';

export interface Recording extends Speech {
  file: string;
  digest: string;
  credit: string;
  field: Field;
}

const SOUND = /\.(wav|flac|mp3|m4a|ogg|opus)$/i;

/** Each sound file, with the `text` and `credit` of the YAML file of the same name. */
export function readRecordings(folder: SourceFolder): Recording[] {
  const recordings = folder.paths
    .filter(path => SOUND.test(path))
    .flatMap(path => {
      const label = path.replace(SOUND, '.yaml');
      if (!folder.has(label)) {
        folder.report(path, 1, `This recording has no label. Add ${label} with text and credit.`);
        return [];
      }
      const root = folder.yaml(label).allow(['text', 'credit']);
      const field = root.get('text');
      const { text, voice } = splitVoice(field.text());
      const file = join(folder.dir, path);
      const credit = root.get('credit').text();
      return {
        text: toSpoken(text),
        voice,
        file,
        digest: digest(folder.bytes(path)),
        credit,
        field,
      };
    });

  for (const label of folder.unopened().filter(path => path.endsWith('.yaml'))) {
    folder.report(label, 1, 'No recording has this name. Add a wav, flac, mp3, m4a or ogg file.');
  }
  return recordings;
}
