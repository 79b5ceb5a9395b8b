import type { AxiosAdapter, AxiosResponse } from 'axios';
import type { TestClock } from './test-clock.ts';

/**
 * Has the server tell the phone the test's time. All tests share one server, whose own clock
 * cannot stand still or jump for one of them, and the phone would correct itself by it.
 */
export function withTestTime(clock: TestClock, transport: AxiosAdapter): AxiosAdapter {
  return async (request) => {
    const reply: AxiosResponse<unknown> = await transport(request);
    if (request.url !== '/sync' || typeof reply.data !== 'string') return reply;

    const serverTime = `"serverTime":"${clock.trueNow()}"`;
    return { ...reply, data: reply.data.replace(/"serverTime":"[^"]+"/, serverTime) };
  };
}
