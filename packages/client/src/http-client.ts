import {
  type Clock,
  type ErrorResponse,
  errorResponseSchema,
  MINUTE_MS,
  SECOND_MS,
} from '@casita/contracts';
import type { ZodType } from 'zod';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** A photo can take longer than `REQUEST_TIMEOUT_MS` on a slow cellular link. */
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

export type SessionEndReason = 'session_invalid' | 'assignment_ended';
type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

export class RequestError extends Error {
  constructor(
    /** The server's error code, `unreachable` or `invalid_response`. */
    readonly code: string,
    message: string,
    readonly propertyContact?: ErrorResponse['propertyContact'],
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof RequestError ? error.code : 'unknown';
}

export interface HttpOptions {
  apiUrl: string;
  clock: Clock;
  token?: string;
  onSessionEnded?(reason: SessionEndReason): void;
  onUnreachable?(): void;
}

/** Returns undefined when `text` is not JSON that matches `schema`. */
export function parseJson<Output>(
  schema: ZodType<Output>,
  text: string | null,
): Output | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/** Every method rejects with a `RequestError`. */
export class HttpClient {
  readonly apiUrl: string;
  readonly authorizationHeaders: Record<string, string>;

  constructor(private readonly options: HttpOptions) {
    this.apiUrl = options.apiUrl;
    this.authorizationHeaders = options.token ? { Authorization: `Bearer ${options.token}` } : {};
  }

  async fetchJson<Output>(
    schema: ZodType<Output>,
    method: HttpMethod,
    path: string,
    body?: object,
  ): Promise<Output> {
    const result = parseJson(schema, await this.sendRequest(method, path, body));
    if (result === undefined) {
      throw new RequestError(
        'invalid_response',
        `${method} ${path} returned a body that does not match its schema`,
      );
    }
    return result;
  }

  /** Returns the response text. */
  async sendRequest(method: HttpMethod, path: string, body?: object): Promise<string> {
    const { status, text } = await this.fetchWithTimeout(method, path, body).catch(
      (error: unknown) => {
        throw this.reportUnreachable(`${method} ${path} failed: ${error}`);
      },
    );
    if (status < 300) return text;

    const error = parseJson(errorResponseSchema, text);
    if (status === 401) this.options.onSessionEnded?.('session_invalid');
    if (error?.code === 'unit_assignment_ended') this.options.onSessionEnded?.('assignment_ended');
    // An error without our JSON body comes from a proxy or a captive portal.
    if (!error) throw this.reportUnreachable(`${method} ${path} returned status ${status}`);
    throw new RequestError(error.code, error.message, error.propertyContact);
  }

  private async fetchWithTimeout(
    method: HttpMethod,
    path: string,
    body: object | undefined,
  ): Promise<{ status: number; text: string }> {
    const isUpload = body instanceof FormData;
    const controller = new AbortController();
    const cancelTimeout = this.options.clock.setTimeout(
      () => controller.abort(),
      isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    try {
      const response = await fetch(`${this.apiUrl}${path}`, {
        method,
        headers: {
          ...this.authorizationHeaders,
          ...(body && !isUpload && { 'Content-Type': 'application/json' }),
        },
        body: isUpload ? body : JSON.stringify(body),
        signal: controller.signal,
      });
      return { status: response.status, text: await response.text() };
    } finally {
      cancelTimeout();
    }
  }

  private reportUnreachable(message: string): RequestError {
    this.options.onUnreachable?.();
    return new RequestError('unreachable', message);
  }
}
