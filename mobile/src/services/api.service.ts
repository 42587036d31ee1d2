import { SERVER_TIME_HEADER } from '@boiler/shared/contract/common';
import { errorBodySchema } from '@boiler/shared/contract/error';
import type { z } from 'zod';
import { asFailure, Failure, ownFailure } from '../utils/failure';
import { readJson } from '../utils/json';
import { serverAddress } from './address.service';
import { serverContact } from './contact.service';
import { exchange, readAnswer, type Answer } from './http.service';
import { tokens } from './tokens.service';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

function failureIn(answer: Answer): Failure {
  const error = readJson(answer.text, errorBodySchema)?.error;
  // An error in any other shape comes from a proxy whose server is down.
  if (!error) return ownFailure('unreachable');
  const { code, message } = error;
  const hasOwnWords = code === 'forbidden' || code === 'unauthorized' || code === 'internal';
  return hasOwnWords ? ownFailure(code) : new Failure(code, message);
}

async function attempt(accessToken: string, method: Method, path: string, body: unknown) {
  const answer = await exchange(`${await serverAddress.read()}${path}`, {
    method,
    headers: {
      accept: 'application/json',
      authorization: `Bearer ${accessToken}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const serverTime = Number(answer.headers.get(SERVER_TIME_HEADER));
  if (serverTime > 0) serverContact.emit(serverTime);
  return answer;
}

async function request(method: Method, path: string, body?: unknown): Promise<Answer> {
  try {
    const accessToken = await tokens.access();
    let answer = await attempt(accessToken, method, path, body);
    if (answer.status === 401) {
      answer = await attempt(await tokens.renew(accessToken), method, path, body);
    }
    if (!answer.ok) throw failureIn(answer);
    return answer;
  } catch (error) {
    if (asFailure(error).unanswered) serverContact.emit(null);
    throw error;
  }
}

/** The server's routes. Every call gives checked data or throws a Failure. */
export const api = {
  get: async <Data>(path: string, schema: z.ZodType<Data>) =>
    readAnswer(await request('GET', path), schema),

  send: async <Data>(
    method: Method,
    path: string,
    { body, schema }: { body?: unknown; schema: z.ZodType<Data> },
  ) => readAnswer(await request(method, path, body), schema),

  /** For routes whose answer has nothing to read. */
  async call(method: Method, path: string, body?: unknown): Promise<void> {
    await request(method, path, body);
  },
};
