import { errorResponseSchema, REQUEST_TIMEOUT_MS, SECOND_MS } from '@nearhand/core';
import axios, { isAxiosError, type AxiosError } from 'axios';

import { ApiError } from './apiError';
import type { HttpRequest } from './transport';

function convertAxiosError(error: AxiosError): ApiError {
  const { response } = error;
  if (response === undefined) {
    return new ApiError(null, error.code === 'ETIMEDOUT' ? 'timeout' : 'network', error.message);
  }

  const errorResponse = errorResponseSchema.safeParse(response.data);
  // A proxy or a captive portal answered. Its status is dropped, so its 401 signs nobody out.
  if (!errorResponse.success) {
    return new ApiError(null, 'invalid_response', `HTTP ${response.status} has no error body.`);
  }

  const { code, message } = errorResponse.data;
  const retryAfterS = Number(response.headers['retry-after']);
  const retryAfterMs = retryAfterS > 0 ? retryAfterS * SECOND_MS : null;
  return new ApiError(response.status, code, message, retryAfterMs);
}

export async function sendHttpRequest(baseUrl: string, request: HttpRequest): Promise<unknown> {
  try {
    const response = await axios.request<unknown>({
      baseURL: baseUrl,
      method: request.method,
      url: request.path,
      params: request.query,
      // Android's HTTP client requires a body on POST.
      data: request.method === 'POST' ? (request.body ?? {}) : request.body,
      headers: request.token === null ? {} : { Authorization: `Bearer ${request.token}` },
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      // React Native sends cookies by default. One set by a proxy would identify anonymous
      // requests.
      withCredentials: false,
    });
    return response.data;
  } catch (error) {
    throw isAxiosError(error) ? convertAxiosError(error) : error;
  }
}
