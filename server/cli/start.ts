import { readConfig } from '../config';
import { serve } from './serve';

serve('Stezhka', () => readConfig(process.env));
