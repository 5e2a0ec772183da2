import { RateLimiterMemory } from 'rate-limiter-flexible';
import { tooFast } from './errors.js';

/** Allows `count` events for each key in `seconds`, and refuses more with `message`. */
export function rateLimit({ name, count, seconds, message }) {
  const limiter = new RateLimiterMemory({ keyPrefix: name, points: count, duration: seconds });
  const refusal = (state) => tooFast(message, Math.ceil(state.msBeforeNext / 1000));

  return {
    async count(key) {
      const state = await limiter.penalty(key);
      if (state.consumedPoints > count) throw refusal(state);
    },
    async assertNotReached(key) {
      const state = await limiter.get(key);
      if (state && state.msBeforeNext > 0 && state.consumedPoints >= count) throw refusal(state);
    },
    reset: (key) => limiter.delete(key),
  };
}
