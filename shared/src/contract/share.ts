import { z } from 'zod';
import { emailSchema } from './common.ts';

export const shareSchema = z.object({
  deviceId: z.uuid(),
  email: z.string(),
  state: z.enum(['invited', 'active', 'revoked']),
});
export type Share = z.infer<typeof shareSchema>;

/** The body of an invitation, and the query or body that revokes one. */
export const shareRequestSchema = z.object({ email: emailSchema });

/** The server keeps only the token's hash, so this answer is the one chance to pass it on. */
export const invitedShareSchema = shareSchema.extend({
  invitation: z.string(),
  link: z.string(),
  mailed: z.boolean(),
});
export type InvitedShare = z.infer<typeof invitedShareSchema>;

export const acceptInvitationSchema = z.object({ invitation: z.string().trim().min(1).max(200) });

/** The token rides in the fragment, which browsers send to no server and no log. */
export const INVITATION_PATH = '/invitation';
export const invitationLink = (publicUrl: string, invitation: string) =>
  `${publicUrl}${INVITATION_PATH}#${invitation}`;
