import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { createMatch } from '@test/matchFactories';

import { createEndOperation, createReplayOperation } from './createOperations';
import { INITIAL_RETRY_DELAY_MS, MatchQueue } from './MatchQueue';
import { getQueueKey, readQueue } from './queueStorage';

const match = createMatch();
const [firstEnd, secondEnd] = [1, 2].map((points) => createEndOperation(match, { side: 'A', points }));

function createHttpError(status, code) {
  return new AxiosError('Request failed', undefined, undefined, undefined, {
    status,
    data: code ? { code, fields: {} } : '<html>',
  });
}

function createQueue(accountId = 'lea') {
  const answer = { ...match, version: 2 };
  const api = {
    getMatch: jest.fn().mockResolvedValue(answer),
    createMatch: jest.fn().mockResolvedValue(answer),
    addEnd: jest.fn().mockResolvedValue(answer),
  };
  const callbacks = { onRefusal: jest.fn(), onStorageError: jest.fn(), onGameSynced: jest.fn() };
  return { queue: new MatchQueue({ accountId, api, ...callbacks }), api, answer, ...callbacks };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function sendOperations(queue, operations) {
  queue.setIsSendingEnabled(true);
  queue.enqueue(operations);
  await flushPromises();
}

function listSentEnds(api) {
  return api.addEnd.mock.calls.map(([, end]) => end);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('MatchQueue', () => {
  it('stores an operation before sending it', async () => {
    const { queue, api, answer } = createQueue();
    let storedQueue;
    api.addEnd.mockImplementation(async () => {
      storedQueue = await readQueue('lea');
      return answer;
    });

    await sendOperations(queue, [firstEnd]);

    expect(storedQueue.operations).toEqual([firstEnd]);
  });

  it('waits for an answer before sending the next operation', async () => {
    const { queue, api } = createQueue();
    api.addEnd.mockReturnValue(new Promise(() => undefined));

    await sendOperations(queue, [firstEnd]);
    await sendOperations(queue, [secondEnd]);

    expect(listSentEnds(api)).toEqual([firstEnd.end]);
  });

  it('replaces an acknowledged operation by the answer in storage', async () => {
    const { queue, answer } = createQueue();

    await sendOperations(queue, [firstEnd]);

    expect(await readQueue('lea')).toEqual({ operations: [], confirmedMatches: [answer], refusals: [] });
  });

  it('sends stored operations before new ones after a restart', async () => {
    createQueue().queue.enqueue([firstEnd]);
    await flushPromises();
    const { queue, api } = createQueue();

    await sendOperations(queue, [secondEnd]);

    expect(listSentEnds(api)).toEqual([firstEnd.end, secondEnd.end]);
  });

  it('does not load the operations of another account', async () => {
    createQueue('lea').queue.enqueue([firstEnd]);
    await flushPromises();

    expect(await createQueue('karim').queue.hasOperations()).toBe(false);
  });

  it.each([
    ['a network error', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
    ['a 401', createHttpError(401, 'unauthorized')],
    ['a 429', createHttpError(429, 'rate_limited')],
    ['a 500', createHttpError(500, 'internal_error')],
    ['a 403 from a proxy', createHttpError(403)],
  ])('retries in order after %s', async (_name, error) => {
    const { queue, api } = createQueue();
    api.addEnd.mockRejectedValueOnce(error);
    await sendOperations(queue, [firstEnd, secondEnd]);

    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

    expect(listSentEnds(api)).toEqual([firstEnd.end, firstEnd.end, secondEnd.end]);
  });

  it('stops retrying once sending is disabled', async () => {
    const { queue, api } = createQueue();
    api.addEnd.mockRejectedValue(createHttpError(401, 'unauthorized'));
    await sendOperations(queue, [firstEnd]);

    queue.setIsSendingEnabled(false);
    await jest.runAllTimersAsync();

    expect(api.addEnd).toHaveBeenCalledTimes(1);
  });

  it('stores a refusal with the true match, and sends the rest', async () => {
    const { queue, api, answer } = createQueue();
    const trueMatch = { ...answer, version: 9 };
    api.addEnd.mockRejectedValueOnce(createHttpError(409, 'match_over'));
    api.getMatch.mockResolvedValue(trueMatch);

    await sendOperations(queue, [firstEnd, secondEnd]);

    expect(await readQueue('lea')).toEqual({
      operations: [],
      confirmedMatches: [trueMatch],
      refusals: [{ operation: firstEnd, code: 'match_over' }],
    });
  });

  it('reports a refused match once, without sending its ends', async () => {
    const { queue, api, onRefusal } = createQueue();
    const creation = createReplayOperation(match, 'rematch');
    api.createMatch.mockRejectedValue(createHttpError(409, 'player_busy'));

    await sendOperations(queue, [creation, { ...firstEnd, matchId: creation.matchId }, secondEnd]);

    expect(onRefusal.mock.calls).toEqual([[{ operation: creation, code: 'player_busy' }]]);
    expect(listSentEnds(api)).toEqual([secondEnd.end]);
  });

  it('refetches a playing match that its game no longer lists', async () => {
    const { queue, api, answer } = createQueue();
    await sendOperations(queue, [firstEnd]);
    api.getMatch.mockResolvedValue({ ...answer, state: 'abandoned', version: 3 });

    queue.reconcile(match.gameId, []);
    await flushPromises();

    expect(queue.state.get().confirmedMatches[0].state).toBe('abandoned');
  });

  it('stores nothing from an answer that arrives after it was cleared', async () => {
    const { queue, api, answer } = createQueue();
    api.addEnd.mockImplementation(async () => {
      await queue.clear();
      return answer;
    });

    await sendOperations(queue, [firstEnd]);

    expect(await AsyncStorage.getItem(getQueueKey('lea'))).toBeNull();
  });

  describe('with failing storage', () => {
    let warnSpy;
    beforeEach(() => {
      warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    });
    afterEach(() => warnSpy.mockRestore());

    it('reports a failed write and still sends', async () => {
      const { queue, api, onStorageError } = createQueue();
      AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

      await sendOperations(queue, [firstEnd]);

      expect(onStorageError).toHaveBeenCalledTimes(1);
      expect(listSentEnds(api)).toEqual([firstEnd.end]);
    });

    it('starts empty on a corrupt value', async () => {
      await AsyncStorage.setItem(getQueueKey('lea'), '{"formatVersion":1,');

      expect(await createQueue().queue.hasOperations()).toBe(false);
    });
  });
});
