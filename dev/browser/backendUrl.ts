import { getBackendPort } from '../ports';

export const BACKEND_URL = `http://127.0.0.1:${getBackendPort(Number(location.port))}`;
