import axios from 'axios';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 8000;

/** Sends no cookie or identifier. Rejects on a timeout, an error status or an invalid reply. */
export async function requestJson<Reply>(
  url: string,
  params: Record<string, number>,
  replySchema: z.ZodType<Reply>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Reply> {
  const response = await axios.get<unknown>(url, {
    params,
    timeout: timeoutMs,
    withCredentials: false,
  });
  return replySchema.parse(response.data);
}
