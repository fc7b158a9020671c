import { prepareCourse } from './course';

export default prepareCourse;
