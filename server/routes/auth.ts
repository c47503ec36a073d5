import { Router } from 'express';
import { forgotFields, resetFields, signInFields, signUpFields } from '@/core/accounts/account';
import { parseOrRefuse } from '@/core/fields/parse';
import { signIn, signUp } from '@/server/accounts/accounts';
import { issueResetCode, resetPassword } from '@/server/accounts/passwordReset';
import { jsonBody } from '@/server/http/jsonBody';
import {
  limitResetFailures,
  limitResetMail,
  limitSignInFailures,
  limitSignUpFailures,
} from '@/server/http/limits';
import type { Mailer } from '@/server/utils/mailer';

/** The calls that lead to a sign-in, and so need no token. */
export function authRoutes(mailer: Mailer): Router {
  const router = Router();

  router.post('/auth/signup', jsonBody(), limitSignUpFailures, async (request, response) => {
    response.status(201).json(await signUp(parseOrRefuse(signUpFields, request.body)));
  });

  router.post('/auth/login', jsonBody(), limitSignInFailures, async (request, response) => {
    response.json(await signIn(parseOrRefuse(signInFields, request.body)));
  });

  router.post('/auth/forgot', jsonBody(), limitResetMail, async (request, response) => {
    const { email, requestId } = parseOrRefuse(forgotFields, request.body);
    const letter = await issueResetCode(email, requestId);
    // Answered first: waiting for the mail server would show that the address is known.
    response.status(204).end();
    if (letter) mailer.post(letter);
  });

  router.post('/auth/reset', jsonBody(), limitResetFailures, async (request, response) => {
    response.json(await resetPassword(parseOrRefuse(resetFields, request.body)));
  });

  return router;
}
