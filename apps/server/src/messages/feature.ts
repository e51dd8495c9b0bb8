import type { Feature } from '../feature';
import { senderOf } from './outbox';
import { sendDueMessages } from './sweep';

/** A sweep for each channel, so that a service that hangs holds up only its own messages. */
export const messageFeatures = (['email', 'phone'] as const).map(
  (channel): Feature => ({
    name: senderOf(channel),
    sweep: (services, stopping) => sendDueMessages(services, channel, stopping),
  }),
);
