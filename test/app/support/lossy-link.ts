import { WebSocket } from 'ws';

/** Real requests and sockets whose replies can be lost. Hand its `transport` to a phone. */
export function createLossyLink() {
  let repliesToLose = 0;

  function losesThisReply() {
    if (repliesToLose === 0) return false;
    repliesToLose -= 1;
    return true;
  }

  async function lossyFetch(url, init) {
    const response = await fetch(url, init);
    if (init.method !== 'GET' && losesThisReply()) throw new TypeError('Network request failed');
    return response;
  }

  class LossySocket extends WebSocket {
    emit(event, ...details) {
      if (event === 'message' && losesThisReply()) return this.terminate();
      return super.emit(event, ...details);
    }
  }

  return {
    transport: { fetch: lossyFetch, WebSocket: LossySocket },
    /** The server acts on this many writes, but the phone doesn't hear of it. */
    loseReplies(count) {
      repliesToLose = count;
    },
  };
}
