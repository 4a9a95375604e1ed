import type { InferType } from 'yup';
import { oneOf, recordId, type Instant } from './fields';
import { pageQuery } from './http';

export const AUDIT_KINDS = ['sign_ins', 'membership', 'safeguarding', 'data'] as const;
export type AuditKind = (typeof AUDIT_KINDS)[number];

export const auditQuery = pageQuery.shape({
  kind: oneOf('Kind', AUDIT_KINDS).optional(),
  userId: recordId('Person').optional(),
});
export type AuditQuery = InferType<typeof auditQuery>;

export interface AuditEntry {
  id: number;
  at: Instant;
  action: string;
  actorId: string | null;
  targetType: string | null;
  targetId: string | null;
  detail: Record<string, string | number | boolean | null>;
  /** Today's name for each adult, child or squad that the entry mentions, by id. One that was erased is missing. */
  names: Record<string, string>;
}
