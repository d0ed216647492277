import {
  type InvitationPreview,
  invitationPreviewSchema,
  type SignInRequest,
  type SignInResponse,
  signInResponseSchema,
} from '@casita/contracts';
import type { HttpClient } from '../http-client';

export function validateInvitation(http: HttpClient, code: string): Promise<InvitationPreview> {
  return http.fetchJson(invitationPreviewSchema, 'POST', '/invitations/validate', { code });
}

export async function requestSignInCode(http: HttpClient, email: string): Promise<void> {
  await http.sendRequest('POST', '/auth/sign-in-codes', { email });
}

export function requestSignIn(http: HttpClient, request: SignInRequest): Promise<SignInResponse> {
  return http.fetchJson(signInResponseSchema, 'POST', '/auth/sign-in', request);
}

export async function requestSignOut(http: HttpClient): Promise<void> {
  await http.sendRequest('POST', '/auth/sign-out');
}
