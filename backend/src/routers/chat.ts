import type { SocketEvent } from '../live/socketEvent';

export const chatEvents: SocketEvent[] = [];
