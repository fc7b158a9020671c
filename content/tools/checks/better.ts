import { findWordings } from '../../../src/utils/grading/better';
import { BETTER_FILE } from '../compile/better';
import type { CompiledCourse } from '../compile/course';
import type { Finding } from '../findings';

/** What a right verdict would correct must not be what the course itself says. */
export const checkWordings = ({ passages, pack }: CompiledCourse): Finding[] =>
  passages
    .filter(({ isModel }) => isModel)
    .flatMap(({ field, text }) =>
      findWordings(text, pack.better).map(({ note }) => ({
        ...field.place(),
        message: `This has a wording from ${BETTER_FILE}, which may only be a further answer. ${note}`,
      })),
    );
