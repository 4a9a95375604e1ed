import type { AnyObjectSchema, InferType } from 'yup';
import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';

export interface SocketCall<Payload> {
  ctx: Context;
  viewer: Viewer;
  payload: Payload;
}

export interface SocketEvent {
  name: string;
  payload: AnyObjectSchema;
  handle(call: SocketCall<unknown>): Promise<unknown>;
}

/** Declares an event that members send. What the handler returns or refuses is the acknowledgement. */
export function socketEvent<Schema extends AnyObjectSchema>(
  name: string,
  payload: Schema,
  handle: (call: SocketCall<InferType<Schema>>) => Promise<unknown>,
): SocketEvent {
  return { name, payload, handle };
}
