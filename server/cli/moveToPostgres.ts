import { fail } from './fail';
import { move } from './move';

move(process.env).catch(fail);
