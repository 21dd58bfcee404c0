// Answers each message with its id after the delay. See src/services/clock/index.web.ts.
self.onmessage = ({ data }) => setTimeout(() => self.postMessage(data.id), data.delayMs);
