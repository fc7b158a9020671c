import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';

import { webUrlSchema } from '../../src/utils/course/common';

const fileSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string(),
  token_uri: webUrlSchema,
});

/** Takes the path of a key file from the Firebase console. A failure quotes nothing from it. */
export const serviceAccountFile = z.string().transform((path, context) => {
  try {
    const file = fileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    return {
      projectId: file.project_id,
      email: file.client_email,
      key: createPrivateKey(file.private_key).export({ type: 'pkcs8', format: 'pem' }),
      tokenUrl: file.token_uri,
    };
  } catch {
    context.addIssue("Expected the path of a service account's JSON key file");
    return z.NEVER;
  }
});

export type ServiceAccount = z.output<typeof serviceAccountFile>;
