import { Refusal } from './refusal';

const CODES = { 401: 'unauthorized', 429: 'rate_limited', 500: 'internal', 503: 'unavailable' };

export async function sleep(ms) {
  if (ms) await new Promise((resolve) => setTimeout(resolve, ms));
}

/**
 * Ways for the API to misbehave. Each takes `{ route, times }`: a route such as `PATCH /checks/:id`
 * (all of them if left out), and how often (until `heal` if left out).
 */
export function createSwitches() {
  let active = [];

  function add(effect, { route, times = Infinity } = {}) {
    active.push({ effect, route, times });
  }

  const controls = {
    /** The request takes `ms` to reach the server. */
    delay: (ms, where) => add((answer) => sleep(ms).then(answer), where),
    /** The server acts at once, and its reply takes `ms`. */
    delayReply: (ms, where) => add((answer) => answer().finally(() => sleep(ms)), where),
    /** Refuses with 401, 429, 500, 503 or any of the API's error codes. */
    fail(how, { retryAfterSeconds, ...where } = {}) {
      add(async () => new Refusal(CODES[how] ?? how, { retryAfterSeconds }).reply, where);
    },
    /** Answers as something in between would, such as a proxy. */
    answerWith: (reply, where) => add(async () => reply, where),
    /** The request never arrives. */
    loseRequest: (where) => add(async () => null, where),
    /** The server acts, and its reply never arrives. */
    loseReply: (where) => add((answer) => answer().then(() => null), where),
    heal() {
      active = [];
    },
  };

  function pass(route, answer) {
    const match = active.find((one) => one.times > 0 && (one.route ?? route) === route);
    if (!match) return answer();
    match.times--;
    return match.effect(answer);
  }

  return { controls, pass };
}
