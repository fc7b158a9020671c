import { backendUrl } from '../../../app.json';

export const BACKEND_URL: string = backendUrl;
