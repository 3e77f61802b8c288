import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { createHash, timingSafeEqual } from "node:crypto";
import { Refusal } from "@server/http/errors";
import { log } from "@server/log";
import { SESSION_IDLE_MS, type EditorSessions } from "./sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set once a browser's session is recognised; empty for a script with the secret. */
    formToken: string;
  }
}

const SESSION_COOKIE = "editor-session";
const COOKIE_OPTIONS = {
  path: "/admin",
  httpOnly: true,
  sameSite: "lax",
  secure: "auto",
  maxAge: SESSION_IDLE_MS / 1000,
} as const;
const WRONG_SECRETS = { max: 10, timeWindow: "5 minutes" };

function isSameSecret(given: string, expected: string): boolean {
  const digest = (text: string): Buffer => createHash("sha256").update(text).digest();
  return timingSafeEqual(digest(given), digest(expected));
}

function postedText({ body }: FastifyRequest, name: string): string {
  const posted = (body as Record<string, unknown> | null | undefined)?.[name];
  return typeof posted === "string" ? posted : "";
}

/** Decides who is an editor: a script with the secret, or a browser that signed in with it. */
export class EditorGate {
  private readonly countGuess: ReturnType<FastifyInstance["createRateLimit"]>;

  constructor(
    app: FastifyInstance,
    private readonly secret: string,
    private readonly sessions: EditorSessions,
  ) {
    app.decorateRequest("formToken", "");
    this.countGuess = app.createRateLimit(WRONG_SECRETS);
  }

  /** Closes every route of `scope` to everyone else. At `onRequest`, no stranger's body is read. */
  guard(scope: FastifyInstance, stage: "preValidation" | "onRequest" = "preValidation"): void {
    scope.addHook(stage, async (request: FastifyRequest, reply: FastifyReply) => {
      const bearer = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? "");
      if (bearer) return this.checkSecret(request, reply, bearer[1]);
      // A form that outlived its session is sent again with the secret.
      if (postedText(request, "secret")) return this.signIn(request, reply);
      if (!this.recognise(request, reply)) {
        throw new Refusal(401, "Send the editor's secret as Authorization: Bearer");
      }
      const formToken = postedText(request, "formToken") || String(request.headers["x-form-token"]);
      if (request.method === "POST" && !isSameSecret(formToken, request.formToken)) {
        throw new Refusal(403, "This form did not come from the editor's page");
      }
    });
  }

  recognise(request: FastifyRequest, reply: FastifyReply): boolean {
    const session = request.cookies[SESSION_COOKIE];
    if (!session || !this.sessions.renew(session)) return false;
    this.admit(request, reply, session);
    return true;
  }

  async signIn(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    await this.checkSecret(request, reply, postedText(request, "secret"));
    this.admit(request, reply, this.sessions.start());
    log("sign-in", `an editor signed in from ${request.ip}`);
  }

  signOut(request: FastifyRequest, reply: FastifyReply): void {
    this.sessions.end(request.cookies[SESSION_COOKIE] ?? "");
    reply.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS);
  }

  private admit(request: FastifyRequest, reply: FastifyReply, session: string): void {
    reply.setCookie(SESSION_COOKIE, session, COOKIE_OPTIONS);
    request.formToken = this.sessions.formToken(session);
  }

  private async checkSecret(
    request: FastifyRequest,
    reply: FastifyReply,
    given: string,
  ): Promise<void> {
    const guesses = await this.countGuess(request, { increment: false });
    if (!guesses.isAllowed && guesses.isExceeded) {
      reply.header("retry-after", guesses.ttlInSeconds);
      throw new Refusal(429, `Too many wrong secrets. Try again in ${guesses.ttlInSeconds} s`);
    }
    if (isSameSecret(given.trim(), this.secret)) return;
    await this.countGuess(request);
    log("sign-in", `a wrong secret came from ${request.ip}`);
    throw new Refusal(401, "That is not the editor's secret");
  }
}
