import type { CodePurpose } from '@tallyshift/core';
import type { Generated } from 'kysely';
import type { Timestamp } from './timestamps';

export interface MailTables {
  mailed_codes: {
    id: Generated<string>;
    user_id: string;
    email: string;
    purpose: CodePurpose;
    code_hash: string | null;
    tries: Generated<number>;
    expires_at: Timestamp;
  };
  mail_counts: { id: Generated<number>; key_hash: Buffer; expires_at: Timestamp };
}
