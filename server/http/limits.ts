import {
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
  Router,
} from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { forgotFields } from '@/core/accounts/account';
import { normalizeCode } from '@/core/accounts/codes';
import { type ErrorCode, Refusal, statusOf } from '@/core/protocol/errors';
import { parseOrRefuse } from '@/core/fields/parse';
import { attemptStore, counterKey } from '@/server/accounts/attempts';
import { AttemptCounter } from '@/server/models/AttemptCounter';
import { callerOf } from './caller';
import { inTurn } from './inTurn';

const WINDOW_MS = 15 * 60 * 1000;

/** A whole field of coaches may share one network address, and all of them may mistype. */
const PER_NETWORK = 500;

type Trait = (request: Request, response: Response) => string;

const network: Trait = (request) => ipKeyGenerator(request.ip ?? '');
const email: Trait = (request) => parseOrRefuse(forgotFields, request.body).email;
const user: Trait = (_request, response) => callerOf(response).userId;

interface Allowance {
  limit: number;
  per: [Trait, ...Trait[]];
  /** One request at a time, so that a burst of right answers cannot fill a small limit. */
  queued?: boolean;
  /** Whether a request is exempt. */
  skip?: (request: Request, response: Response) => Promise<boolean>;
}

/**
 * Limits the requests that end in one of the counted statuses. Each request is counted on arrival
 * and taken back if it ends otherwise, so that guesses sent in parallel count too.
 */
function limitAnswers(name: string, counted: number[], allowances: Allowance[]): RequestHandler {
  const router = Router({ mergeParams: true });
  allowances.forEach(({ limit, per: [subject, ...details], queued, skip }, index) => {
    const keyOf: Trait = (request, response) =>
      counterKey(
        `${name}-${index}`,
        subject(request, response),
        ...details.map((detail) => detail(request, response)),
      );
    if (queued) router.use(inTurn(keyOf));
    router.use(
      rateLimit({
        windowMs: WINDOW_MS,
        limit,
        store: attemptStore(WINDOW_MS),
        keyGenerator: keyOf,
        ...(skip && { skip }),
        skipSuccessfulRequests: true,
        requestWasSuccessful: (_request, response) => !counted.includes(response.statusCode),
        standardHeaders: true,
        legacyHeaders: false,
        handler: (_request, _response, next) => next(new Refusal('too_many')),
        // Its checks of the set-up print callers' addresses.
        validate: false,
      }),
    );
  });
  return router;
}

function limitFailures(name: string, codes: ErrorCode[], allowances: Allowance[]): RequestHandler {
  return limitAnswers(name, codes.map(statusOf), allowances);
}

/** The tight limit is per network too, so that a stranger elsewhere cannot lock a coach out. */
export const limitSignInFailures = limitFailures(
  'sign-in',
  ['wrong_credentials'],
  [
    { limit: 10, per: [email, network], queued: true },
    { limit: 100, per: [email] },
    { limit: PER_NETWORK, per: [network] },
  ],
);

/** Sign-up has to say that an address is taken, so this is what stops a search for addresses. */
export const limitSignUpFailures = limitFailures(
  'sign-up',
  ['email_taken'],
  [{ limit: 2 * PER_NETWORK, per: [network] }],
);

export const limitResetFailures = limitFailures(
  'reset',
  ['bad_reset_code'],
  [
    { limit: 10, per: [email, network] },
    { limit: PER_NETWORK, per: [network] },
  ],
);

export const limitResetMail = limitAnswers(
  'mail',
  [204],
  [
    { limit: 5, per: [email] },
    { limit: PER_NETWORK, per: [network] },
  ],
);

const WRONG_CODE: ErrorCode[] = ['unknown_code', 'code_expired'];

/** Trying one mistyped code again is no new guess. */
async function hasFailedBefore(request: Request, response: Response): Promise<boolean> {
  const code = normalizeCode(JSON.stringify(request.params.code ?? request.body.code ?? ''));
  const _id = counterKey('join-code', user(request, response), code);
  response.locals.codeKey = _id;
  return (await AttemptCounter.exists({ _id })) !== null;
}

/** Goes after the routes that `limitJoinFailures` guards. */
export const rememberFailedCode: ErrorRequestHandler = async (error, _request, response, next) => {
  if (error instanceof Refusal && WRONG_CODE.includes(error.problem.code)) {
    await attemptStore(WINDOW_MS).increment(response.locals.codeKey);
  }
  next(error);
};

/** Goes after `requireCaller`. */
export const limitJoinFailures = limitFailures('join', WRONG_CODE, [
  { limit: 10, per: [user], queued: true, skip: hasFailedBefore },
  { limit: PER_NETWORK, per: [network], skip: hasFailedBefore },
]);
