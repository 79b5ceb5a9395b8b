import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

interface Problem {
  /** The code that the client was given. */
  code?: string;
  /** What went wrong, when the fault is not the client's. */
  err?: Error;
}

const problems = new WeakMap<FastifyRequest, Problem>();

/** Adds to the one line that the request gets when it ends. */
export function noteProblem(reply: FastifyReply, problem: Problem): void {
  problems.set(reply.request, problem);
  // The work goes on after a client has left, and can still fail.
  if (problem.err && reply.raw.closed) reply.log.error(fieldsOf(reply), 'Request failed');
}

/** Logs the request if it fails, is refused or is slow, also when the client has stopped waiting. */
export function logWhenEnded(reply: FastifyReply, slowMs: number): void {
  reply.raw.once('close', () => {
    const problem = problems.get(reply.request);
    if (problem?.err || reply.statusCode >= 500) {
      reply.log.error(fieldsOf(reply), 'Request failed');
    } else if (reply.statusCode >= 400) {
      reply.log.warn(fieldsOf(reply), 'Request refused');
    } else if (reply.elapsedTime >= slowMs) {
      reply.log.warn(fieldsOf(reply), 'Request slow');
    }
  });
}

/** The route is its pattern. The path as it was sent, its query and its body may hold anything. */
function fieldsOf({ request, raw, elapsedTime }: FastifyReply): object {
  return {
    method: request.method,
    route: request.routeOptions.url ?? null,
    status: raw.headersSent ? raw.statusCode : null,
    durationMs: Math.round(elapsedTime),
    memberId: request.caller?.member.id ?? null,
    address: request.ip,
    ...problems.get(request),
  };
}

/** Turns off Fastify's two lines for every request, but hears of a download that breaks midway. */
export class QuietRequests extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override streamError(
    error: NodeJS.ErrnoException,
    _request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const hasClientLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientLeft) noteProblem(reply, { err: error });
  }
}
