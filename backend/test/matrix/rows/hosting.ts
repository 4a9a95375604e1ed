import { ANYONE, type Row } from '../answers';

export const hostingRows: Row[] = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
];
