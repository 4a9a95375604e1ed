import { type Row } from '../answers';

export const playerStoryRows: Row[] = [];
