import type { Unit } from '../../utils/course/lesson';
import type { Option } from '../ChoiceGroup';

export const unitOption = ({ id, order, title }: Unit): Option<string> => ({
  value: id,
  label: `${order}. ${title}`,
});
