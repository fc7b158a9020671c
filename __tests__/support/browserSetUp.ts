import { prepareCourse } from './course';
import { prepareWeb } from './web';

export default async function setUp() {
  prepareWeb();
  await prepareCourse();
}
