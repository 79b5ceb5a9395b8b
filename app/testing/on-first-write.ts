import type { Fault } from './faults.ts';

/** Lets reads and retries through, so that the fault hits one save and nothing else. */
export function onFirstWrite(fault: Fault): Fault {
  let hasStruck = false;
  return (request, deliver) => {
    if (hasStruck || request.method === 'get') return deliver(request);
    hasStruck = true;
    return fault(request, deliver);
  };
}
