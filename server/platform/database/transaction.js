import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize, Transaction } from 'sequelize';
import { log } from '../log.js';
import { runInNewTransaction, transactionContext } from './connection.js';

const DEADLOCK = '40P01';
const TRIES = 3;

Sequelize.useCLS({
  run: (work) => work(transactionContext.getStore()),
  get: (key) => transactionContext.getStore()?.[key],
  set: (key, value) => void (transactionContext.getStore()[key] = value),
  bind: AsyncLocalStorage.bind,
});

/**
 * The `lock` option that holds a row until the commit, while still letting other rows point at it.
 * Lock in one order: vessel, request, order, company.
 */
export const ROW_LOCK = Transaction.LOCK.NO_KEY_UPDATE;

const runLogged = async (effect) => {
  try {
    await effect();
  } catch (err) {
    log.error({ err }, 'A step after a commit failed');
  }
};

/** Runs `work` in a transaction, joining the one that is open. Every write needs one. */
export async function inTransaction(work) {
  const context = transactionContext.getStore();
  if (context?.transaction || context?.sqliteTransaction) return work();
  for (let tries = 1; ; tries += 1) {
    const effects = [];
    try {
      const result = await runInNewTransaction({ effects }, work);
      effects.forEach(runLogged);
      return result;
    } catch (error) {
      if (error.parent?.code !== DEADLOCK || tries === TRIES) throw error;
    }
  }
}

/** Unlike Sequelize's hook of this name, runs `effect` only if the commit succeeds. */
export const afterCommit = (effect) => void transactionContext.getStore().effects.push(effect);
