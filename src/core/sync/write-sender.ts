import { ApiError, isUnreachableError } from '@/core/api/api-error';

import type { EngineContext } from './engine-context';
import type { Outbox } from './outbox';
import { findNextWrite, type Lane, type Write } from './write';

const MAX_SERVER_ERROR_COUNT = 5;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const REJECTION_STATUSES = [403, 409, 413];

export interface WriteSender {
  /** Sends the queued writes, cutting short any backoff. Resolves when no lane can go on. */
  sendNow: () => Promise<void>;
  /** Like `sendNow`, but a lane in backoff keeps waiting. */
  sendWhenDue: () => Promise<void>;
}

interface LaneState {
  sending: Promise<void> | null;
  cancelRetry: (() => void) | null;
  retryCount: number;
  serverErrorCount: number;
}

export function createWriteSender(
  context: EngineContext,
  outbox: Outbox,
  onResponse: () => void,
): WriteSender {
  const { api, clock, files, getToken, reportError, signal, store } = context;
  const lanes: Record<Lane, LaneState> = { json: createLaneState(), upload: createLaneState() };
  signal.addEventListener('abort', cancelRetries);

  function cancelRetries(): void {
    for (const lane of Object.values(lanes)) {
      lane.cancelRetry?.();
      lane.cancelRetry = null;
    }
  }

  async function createForm({ body = {}, file }: Write & Required<Pick<Write, 'file'>>): Promise<FormData> {
    const form = new FormData();
    for (const [field, value] of Object.entries(body)) {
      if (value !== null) {
        form.append(field, String(value));
      }
    }
    await files.appendFormFile(form, 'file', file);
    return form;
  }

  function setUploadProgress(writeId: string, ratio: number): void {
    if (!signal.aborted) {
      store.setState({ uploadProgress: { [writeId]: ratio } });
    }
  }

  /** Returns null when the server accepted `write`. */
  async function sendWrite(write: Write): Promise<ApiError | null> {
    const { method, path, body, file } = write;
    const request = { method, path, body, signal, headers: { 'Idempotency-Key': write.idempotencyKey } };
    try {
      if (!file) {
        await api.sendRequest(request);
      } else if (await files.findUri(file.path)) {
        await api.sendRequest({
          ...request,
          body: await createForm({ ...write, file }),
          headers: { ...request.headers, 'Content-Type': 'multipart/form-data' },
          onUploadProgress: (ratio) => setUploadProgress(write.id, ratio),
        });
      } else {
        throw new Error('The file of an upload is missing');
      }
      return null;
    } catch (error) {
      return error instanceof ApiError ? error : new ApiError({ status: 400, code: 'upload_file_missing' });
    }
  }

  function scheduleRetry(lane: LaneState, error: ApiError): void {
    const backoffMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** lane.retryCount++, MAX_RETRY_DELAY_MS);
    const delayMs = Math.max(backoffMs * (0.5 + Math.random() / 2), (error.retryAfterSeconds ?? 0) * 1000);
    lane.cancelRetry = clock.startTimer(() => {
      lane.cancelRetry = null;
      void sendWhenDue();
    }, delayMs);
  }

  async function recordResponse(write: Write, error: ApiError | null): Promise<void> {
    // A record that is already gone is the result that a DELETE asks for.
    if (!error || (error.code === 'not_found' && write.method === 'delete')) {
      outbox.markAcknowledged(write);
      return;
    }
    const { status, code, params, fieldErrors } = error;
    const writeError = { status, code, params, fieldErrors };
    if (code === 'task_already_done') {
      outbox.markAcknowledged(write, writeError);
    } else if (REJECTION_STATUSES.includes(status ?? 0)) {
      await outbox.markRefused(write, 'rejected', writeError);
    } else {
      const route = write.path.replace(/[\da-f-]{36}/g, '{id}');
      reportError(`Write failed with method=${write.method} route=${route} status=${status} code=${code}`);
      await outbox.markRefused(write, 'failed', writeError);
    }
  }

  async function attemptWrite(lane: LaneState, write: Write): Promise<void> {
    const error = await sendWrite(write);
    if (signal.aborted) {
      return;
    }
    const isOffline = isUnreachableError(error) || error?.status === 429;
    store.setState(write.file && error ? { isOffline, uploadProgress: {} } : { isOffline });
    const isTransient =
      isOffline ||
      error?.status === 401 ||
      (error?.status === 500 && ++lane.serverErrorCount < MAX_SERVER_ERROR_COUNT);
    if (error && isTransient) {
      scheduleRetry(lane, error);
      return;
    }
    lane.retryCount = 0;
    lane.serverErrorCount = 0;
    await recordResponse(write, error);
    onResponse();
  }

  /** Resolves after the lane's current write and every write that its result unblocks. */
  async function advanceLane(name: Lane): Promise<void> {
    const lane = lanes[name];
    if (!lane.sending) {
      const canSend = !signal.aborted && !lane.cancelRetry && getToken() !== null;
      const write = canSend && findNextWrite(store.getState().writes, name);
      if (!write) {
        return;
      }
      lane.sending = attemptWrite(lane, write).then(() => {
        lane.sending = null;
        return sendWhenDue();
      });
    }
    await lane.sending;
  }

  async function sendWhenDue(): Promise<void> {
    await Promise.all([advanceLane('json'), advanceLane('upload')]);
  }

  return {
    sendWhenDue,
    sendNow() {
      cancelRetries();
      return sendWhenDue();
    },
  };
}

function createLaneState(): LaneState {
  return { sending: null, cancelRetry: null, retryCount: 0, serverErrorCount: 0 };
}
