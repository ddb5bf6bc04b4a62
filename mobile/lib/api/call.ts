import type { Endpoint, Reply, Sent } from "@kotsubu/core/api/endpoint";
import type { ErrorBody } from "@kotsubu/core/refusal";
import { onlineManager } from "@tanstack/react-query";
import { type AxiosError, create, isAxiosError, isCancel } from "axios";
import { endSession, sessionToken } from "@/lib/session/token";
import { SERVER_URL } from "./address";
import { ApiError } from "./ApiError";
import { queryClient } from "./cache";
import { checkConnection } from "./online";

const TIMEOUT_MS = 15_000;

const http = create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });

/** The parts of a request. One whose fields are all optional may be left out. */
export type Parts<E extends Endpoint> = {
  [P in keyof Sent<E> as object extends Sent<E>[P] ? never : P]: Sent<E>[P];
} & Partial<Sent<E>>;

interface CallOptions {
  signal?: AbortSignal;
  /** A `FormData` or raw bytes, sent in place of a JSON body. */
  upload?: FormData | Blob | ArrayBuffer;
  contentType?: string;
  timeoutMs?: number;
}

type CallArguments<E extends Endpoint> =
  object extends Parts<E>
    ? [parts?: Parts<E>, options?: CallOptions]
    : [parts: Parts<E>, options?: CallOptions];

function errorOf({ response, code }: AxiosError<Partial<ErrorBody> | undefined>): ApiError {
  if (!response) return new ApiError(code === "ECONNABORTED" || code === "ETIMEDOUT" ? "timeout" : "offline");
  // A proxy's error page has no code of ours.
  return new ApiError(
    response.data?.code ?? "unavailable",
    response.status,
    response.data?.values,
    response.data?.error,
  );
}

function react(error: ApiError, token: string | null): void {
  if (error.uncertain) checkConnection();
  // A late answer to an earlier session's call must not end the present one.
  if (token === null || token !== sessionToken.get()) return;
  if (error.code === "signed_out") endSession();
  if (error.code === "link_expired" || error.code === "link_required") {
    void queryClient.invalidateQueries({ queryKey: ["/me"] });
  }
}

/** Calls a declared route as the signed-in member, and fails with an `ApiError`. */
export async function call<E extends Endpoint>(
  declared: E,
  ...[parts, options]: CallArguments<E>
): Promise<Reply<E>> {
  const { params, query, body } = (parts ?? {}) as {
    params?: Record<string, string>;
    query?: object;
    body?: unknown;
  };
  const token = sessionToken.get();
  if (token === null && declared.access !== "anyone") throw new ApiError("signed_out", 401);
  const data = options?.upload ?? body ?? (declared.body ? {} : undefined);
  try {
    const response = await http.request<Reply<E>>({
      method: declared.method,
      url: declared.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? "")),
      params: query,
      data,
      signal: options?.signal,
      timeout: options?.timeoutMs,
      headers: {
        Authorization: token === null ? undefined : `Bearer ${token}`,
        // `false` stops axios from labelling an empty body as a form.
        "Content-Type":
          data === undefined
            ? false
            : (options?.contentType ?? (options?.upload ? "multipart/form-data" : "application/json")),
      },
    });
    if (!onlineManager.isOnline()) checkConnection();
    return response.data;
  } catch (thrown) {
    if (isCancel(thrown) || !isAxiosError(thrown)) throw thrown;
    const error = errorOf(thrown);
    react(error, token);
    throw error;
  }
}
